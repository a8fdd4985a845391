// What the layers above the database know of an image.
export type { ArchiveImage, ImageFiles, NamedLabel, SyncState, ThumbState } from "../db/imageTypes";
