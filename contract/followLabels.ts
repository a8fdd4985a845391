import type { LabelRecord } from "./labels";
import { mergeLinks, type ImageState } from "./merge";

type Fate = Pick<LabelRecord, "deletedAt" | "mergedInto">;
export type FindLabel = (id: string) => Fate | undefined;

/** The id that stands for a label now: null if it was deleted, and its own if it is unknown. */
export function standingId(id: string, find: FindLabel): string | null {
  const label = find(id);
  if (label?.mergedInto) return standingId(label.mergedInto, find);
  return label?.deletedAt ? null : id;
}

/** The image with each merged label replaced by its heir, and each deleted one dropped. */
export function followLabels<Image extends ImageState>(image: Image, find: FindLabel): Image {
  const links = image.links.flatMap((link) => {
    const labelId = standingId(link.labelId, find);
    return labelId === null ? [] : { ...link, labelId };
  });
  const categoryId = image.categoryId && standingId(image.categoryId, find);
  return { ...image, categoryId, links: mergeLinks([], links) };
}
