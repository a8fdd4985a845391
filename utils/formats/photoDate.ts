const CLOCK =
  /^\s*(\d{4})[:/.-](\d\d)[:/.-](\d\d)[ T:]+(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?(.*)/;
const OFFSET = /^\s*(?:Z|([+-])(\d\d?):?([0-5]\d)?)[\s\0]*$/;

/** From the first photograph on. Any other year is a mistake. */
const YEARS = { first: 1826, last: 2200 };
/** What a clock that was never set shows. */
const UNSET_DAY = "1970-01-01";

/**
 * Exif's date and offset as ISO 8601, or null if they name no real moment. Without an offset the
 * written clock time stands alone.
 */
export function photoDate(date = "", offset = ""): string | null {
  const [, year, month, day, hour, minute, second = "00", rest] = CLOCK.exec(date) ?? [];
  if (!(Number(year) >= YEARS.first && Number(year) <= YEARS.last)) return null;
  const clock = `${year}-${month}-${day}T${hourOfDay(Number(hour), rest)}:${minute}:${second}`;
  const exists = new Date(`${clock}Z`).toJSON()?.startsWith(clock);
  if (!exists || clock.startsWith(UNSET_DAY)) return null;
  return clock + (isoOffset(offset) ?? isoOffset(rest) ?? "");
}

/** Some phones write a 12-hour clock. */
function hourOfDay(hour: number, rest: string): string {
  const half = /^\s*([ap])\.?m/i.exec(rest)?.[1].toLowerCase();
  return String(half ? (hour % 12) + (half === "p" ? 12 : 0) : hour).padStart(2, "0");
}

function isoOffset(written: string): string | null {
  const match = OFFSET.exec(written);
  if (!match) return null;
  const [, sign = "+", hours = "0", minutes = "00"] = match;
  return Number(hours + minutes) > 1400 ? null : `${sign}${hours.padStart(2, "0")}:${minutes}`;
}
