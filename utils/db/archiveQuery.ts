// What the Archive is asked to show. Everything that is set must hold.

export type Sort = "newest" | "oldest" | "title" | "specimen";

export interface ArchiveQuery {
  /** Each word must be somewhere in the title, specimen, notes or tags. */
  text: string;
  /** Null finds the uncategorised. */
  categoryId?: string | null;
  tagIds?: string[];
  collectionId?: string;
  /** Null finds those that are in no lab. */
  labId?: string | null;
  magnification?: number;
  /** The first and last day, such as "2027-01-06", where the photo was taken. */
  from?: string;
  to?: string;
  sort: Sort;
}

export const EVERYTHING: ArchiveQuery = { text: "", sort: "newest" };

export function isFiltered({ text, sort: _sort, tagIds = [], ...filters }: ArchiveQuery): boolean {
  return (
    text.trim() !== "" ||
    tagIds.length > 0 ||
    Object.values(filters).some((value) => value !== undefined)
  );
}
