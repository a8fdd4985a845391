// What the layers above the database know of an image.
export type { NamedLabel, ThumbState } from "../db/imageTypes";
