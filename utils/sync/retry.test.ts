import { ApiError } from "../api/error";
import { waitAfter } from "./retry";

test("a wait is the longer of the schedule's and the one that the server asks for", () => {
  expect(waitAfter(1, new ApiError(429, "Slow down", 90))).toBe(90_000);
  expect(waitAfter(3, new ApiError(429, "Slow down", 90))).toBe(120_000);
  expect(waitAfter(8, new ApiError(429, "Slow down", 90))).toBeNull();
});
