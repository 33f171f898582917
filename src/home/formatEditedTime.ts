import { describeCount } from "@/numbers/describeCount";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function formatElapsed(count: number, unit: string): string {
  return `${describeCount(count, unit)} ago`;
}

/** Returns text such as "Just now", "2 hours ago", "Yesterday" or "6 Jan". */
export function formatEditedTime(editedAt: number, now: number): string {
  const elapsedMs = now - editedAt;
  if (elapsedMs < MINUTE_MS) return "Just now";
  if (elapsedMs < HOUR_MS) return formatElapsed(Math.floor(elapsedMs / MINUTE_MS), "minute");
  const editedDate = new Date(editedAt);
  const today = new Date(now);
  if (editedDate.toDateString() === today.toDateString()) {
    return formatElapsed(Math.floor(elapsedMs / HOUR_MS), "hour");
  }
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (editedDate.toDateString() === yesterday.toDateString()) return "Yesterday";
  return editedDate.toLocaleDateString(undefined, {
    day: "numeric",
    month: "short",
    year: editedDate.getFullYear() === today.getFullYear() ? undefined : "numeric",
  });
}
