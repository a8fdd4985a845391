import { initials, timeAgo } from "./wording";

const noon = new Date(2027, 0, 6, 12);

test.each([
  [-5, "just now"],
  [0.9, "just now"],
  [59, "59 min ago"],
  [60, "1 hour ago"],
  [24 * 60 - 1, "23 hours ago"],
  [6 * 24 * 60, "6 days ago"],
  [7 * 24 * 60, "6 Jan 2027"],
])("%d minutes later it reads %j", (minutes, words) => {
  expect(timeAgo(noon.toISOString(), noon.getTime() + minutes * 60_000)).toBe(words);
});

test.each([
  ["Teacher", "T"],
  ["pupil of class b", "PB"],
  ["🔬 Club", "🔬C"],
])("%j has the initials %j", (name, letters) => {
  expect(initials(name)).toBe(letters);
});
