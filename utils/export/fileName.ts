// Names for originals outside the app: readable, and valid on Windows, macOS, Linux and phones.
import { IMAGE_TYPES, type OriginalFacts } from "../../contract/images";

export type Nameable = Pick<OriginalFacts, "capturedAt" | "mime"> & { title: string };

/**
 * What some file system forbids, what expo-file-system leaves unescaped though Android's URI parser
 * rejects it, and what is invisible or reverses the text around it.
 */
const UNSAFE = /[<>:"/\\|?*%[\]^\p{Cc}\p{Cf}\p{Cs}\p{Cn}\s]+/gu;

/** Of at most 4 bytes each, which keeps a name under 255 bytes. */
const TITLE_CHARACTERS = 50;

/** "2027-01-06 14.03.22 Onion skin.jpg". The date in front rules out names such as CON. */
export function fileName({ capturedAt, mime, title }: Nameable, copy = 1): string {
  const time = capturedAt.slice(0, 19).replace("T", " ").replaceAll(":", ".");
  const words = [...title.normalize("NFC").replace(UNSAFE, " ").trim()].slice(0, TITLE_CHARACTERS);
  const stem = `${time} ${words.join("")}`.replace(/[. ]+$/, "");
  return `${stem}${copy > 1 ? ` (${copy})` : ""}.${IMAGE_TYPES[mime].extension}`;
}

/** Names images so that no two collide, even where case and Unicode form are ignored. */
export function uniqueNamer(): (image: Nameable) => string {
  const fold = (name: string): string => name.toLowerCase().toUpperCase().normalize("NFKD");
  const lastCopy = new Map<string, number>();
  return (image) => {
    const first = fold(fileName(image));
    let copy = lastCopy.get(first) ?? 1;
    while (lastCopy.has(fold(fileName(image, copy)))) copy++;
    const name = fileName(image, copy);
    lastCopy.set(fold(name), 1).set(first, copy);
    return name;
  };
}
