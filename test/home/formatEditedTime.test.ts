import { formatEditedTime } from "@/home/formatEditedTime";

const now = new Date(2027, 0, 10, 15, 0).getTime();

it.each([
  [new Date(2027, 0, 10, 14, 59, 30), /^Just now$/],
  [new Date(2027, 0, 10, 15, 5), /^Just now$/],
  [new Date(2027, 0, 10, 14, 59), /^1 minute ago$/],
  [new Date(2027, 0, 10, 12, 30), /^2 hours ago$/],
  [new Date(2027, 0, 9, 23, 0), /^Yesterday$/],
  [new Date(2027, 0, 6), /^\D*6\D*$/],
  [new Date(2025, 0, 6), /2025/],
])("formats %s as %s", (editedDate, expectedPattern) => {
  expect(formatEditedTime(editedDate.getTime(), now)).toMatch(expectedPattern);
});
