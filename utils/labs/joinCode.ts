import { normaliseJoinCode } from "../../contract/labSchemas";

export const CODE_LENGTH = 4;

/**
 * What the boxes hold after a keystroke or a paste, or null if a paste is not one code. A whole code
 * replaces what was there, and a digit typed into full boxes starts again.
 */
export function codeAfterTyping(before: string, typed: string): string | null {
  const digits = normaliseJoinCode(typed);
  if (digits.length <= CODE_LENGTH) return digits;
  const added = digits.startsWith(before) ? digits.slice(before.length) : digits;
  return added.length === 1 || added.length === CODE_LENGTH ? added : null;
}
