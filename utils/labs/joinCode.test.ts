import fc from "fast-check";
import { codeAfterTyping } from "./joinCode";

test.each([
  ["", "0042", "0042"],
  ["", " 00 42 ", "0042"],
  ["", "Code: ００４２\n", "0042"],
  ["00", "004", "004"],
  ["004", "00", "00"],
  ["00", "00x", "00"],
  ["1234", "12345", "5"],
  ["1234", "0042", "0042"],
  ["", "Year 9: 0042", null],
])("with %j in the boxes, %j leaves %j", (before, typed, after) => {
  expect(codeAfterTyping(before, typed)).toBe(after);
});

test("a pasted code replaces whatever digits were there, however it is spaced", () => {
  const digits = (minLength) =>
    fc.array(fc.nat(9), { minLength, maxLength: 4 }).map((list) => list.join(""));
  const gap = fc.constantFrom("", " ", "-", "\u00a0", "\n");
  fc.assert(
    fc.property(digits(0), digits(4), gap, (before, code, between) => {
      const pasted = ["", ...code, ""].join(between);
      expect(codeAfterTyping(before, before + pasted)).toBe(code);
    }),
  );
});
