// Numbers and names as the screens write them.

/** "1 image", "2,400 images". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}

const UNITS = ["kB", "MB", "GB", "TB"];

/** Decimal units, as phones show storage: "816 bytes", "3.6 MB", "200 MB". */
export function formatBytes(bytes: number): string {
  if (bytes < 1000) return counted(bytes, "byte");
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.min(Math.floor(Math.log10(rounded) / 3), UNITS.length);
  return `${Number((rounded / 1000 ** power).toFixed(1))} ${UNITS[power - 1]}`;
}

export const UNTITLED = "Untitled";

/** What a list calls an image. */
export function nameOfImage({ title, specimen }: { title: string; specimen: string }): string {
  return title || specimen || UNTITLED;
}
