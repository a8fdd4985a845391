const CLOCK =
  /^\s*(\d{4})[:/.-](\d\d)[:/.-](\d\d)[ T:]+(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?(.*)/;
const OFFSET = /^\s*(?:Z|([+-])(\d\d?):?([0-5]\d)?)[\s\0]*$/;

/** The first photograph. An earlier year is a mistake. */
const EARLIEST_YEAR = 1826;
/** What a clock that was never set shows. */
const UNSET_DAY = "1970-01-01";

/**
 * Exif's date and offset as ISO 8601, or null if they name no real moment. Without an offset the
 * written clock time stands alone.
 */
export function photoDate(date = "", offset = ""): string | null {
  const [, year, month, day, hour, minute, second = "00", rest] = CLOCK.exec(date) ?? [];
  if (!year || Number(year) < EARLIEST_YEAR) return null;
  const clock = `${year}-${month}-${day}T${hour.padStart(2, "0")}:${minute}:${second}`;
  const exists = new Date(`${clock}Z`).toJSON()?.startsWith(clock);
  if (!exists || clock.startsWith(UNSET_DAY)) return null;
  return clock + (isoOffset(offset) ?? isoOffset(rest) ?? "");
}

function isoOffset(written: string): string | null {
  const match = OFFSET.exec(written);
  if (!match) return null;
  const [, sign = "+", hours = "0", minutes = "00"] = match;
  return Number(hours + minutes) > 1400 ? null : `${sign}${hours.padStart(2, "0")}:${minutes}`;
}
