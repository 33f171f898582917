/** Returns text such as "1 row" or "1,200 rows". */
export function describeCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}
