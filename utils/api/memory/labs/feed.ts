import type { ImageRecord, LabImage } from "../../../../contract/images";
import type { Comment, Feed } from "../../../../contract/labs";
import { nextStamp } from "../../../../contract/merge";
import { newId } from "../../../device/ids";
import { labelOf } from "../labels";
import { tellLab, type LabTables, type MemoryLab } from "./tables";

const PAGE_SIZE = 200;

/** Files are served as they came: taking a position out of one is the real server's work. */
function labImage({ state }: LabTables, lab: MemoryLab, id: string): LabImage | undefined {
  const post = lab.posts.get(id);
  const record = state.images.get(id)?.record;
  if (!post || !record) return undefined;
  const { categoryId, stamps, links, deletedAt: _deletedAt, ...shown } = record;
  const label = (labelId: string | null) => labelOf(state, record.ownerId, labelId ?? "");
  const labels = links.flatMap(({ labelId, linked }) => (linked && label(labelId)) || []);
  return {
    ...shown,
    labId: lab.record.id,
    postedAt: post.postedAt,
    notesUpdatedAt: stamps.notes ?? null,
    categoryName: label(categoryId)?.name ?? null,
    tagNames: labels.filter(({ kind }) => kind === "tag").map(({ name }) => name),
    memberFile: { kind: record.remoteKey ? "original" : "none" },
  };
}

/** An image's comments leave the feed with it, and return if it does. */
export function shownComment(lab: MemoryLab, id: string): Comment | undefined {
  const comment = lab.comments.get(id)?.comment;
  return comment && lab.posts.has(comment.imageId) ? comment : undefined;
}

export function logChange(
  { state }: LabTables,
  lab: MemoryLab,
  kind: "image" | "comment",
  id: string,
): number {
  const change = state.nextChange();
  lab.log.set(id, { kind, change });
  return change;
}

export function feedSince(tables: LabTables, lab: MemoryLab, since: string | null): Feed {
  const { cursors } = tables.state;
  const reached = since === null ? 0 : cursors.get(since);
  const due = [...lab.log]
    .filter(([, { change }]) => change > (reached ?? 0))
    .sort(([, a], [, b]) => a.change - b.change);
  const page = due.slice(0, PAGE_SIZE);
  const cursor = newId();
  cursors.set(cursor, page.at(-1)?.[1].change ?? reached ?? 0);

  const idsOf = (wanted: string) => page.flatMap(([id, { kind }]) => (kind === wanted ? id : []));
  return {
    images: idsOf("image").flatMap((id) => labImage(tables, lab, id) ?? []),
    comments: idsOf("comment").flatMap((id) => shownComment(lab, id) ?? []),
    removedImageIds: idsOf("image").filter((id) => !lab.posts.has(id)),
    removedCommentIds: idsOf("comment").filter((id) => !shownComment(lab, id)),
    cursor,
    more: due.length > PAGE_SIZE,
    restarted: reached === undefined,
  };
}

function enterFeed(tables: LabTables, lab: MemoryLab, id: string, present: boolean): void {
  const labId = lab.record.id;
  const added = logChange(tables, lab, "image", id);
  const moved = present !== lab.posts.has(id);
  if (moved) {
    if (present) lab.posts.set(id, { postedAt: nextStamp(tables.state.now()), added });
    else lab.posts.delete(id);
    for (const { comment } of lab.comments.values()) {
      if (comment.imageId === id) logChange(tables, lab, "comment", comment.id);
    }
  }
  const image = labImage(tables, lab, id);
  const type = moved ? "image.posted" : "image.updated";
  tellLab(
    tables,
    lab,
    image ? { type, labId, image } : { type: "image.removed", labId, imageId: id },
  );
}

export function followImage(
  tables: LabTables,
  before: ImageRecord | undefined,
  after: ImageRecord,
): void {
  const [left, entered] = [before, after].map((image) => tables.labs.get(image?.labId ?? ""));
  if (left && left !== entered) enterFeed(tables, left, after.id, false);
  if (entered) enterFeed(tables, entered, after.id, true);
}
