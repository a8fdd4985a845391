// Creating, renaming and deleting categories, tags and collections.
import { labelNameSchema, labelSchema } from "../../contract/labelSchemas";
import type { LabelFields, LabelKind, LabelRecord } from "../../contract/labels";
import { nextStamp } from "../../contract/merge";
import type { Transaction } from "../db/database";
import type { NamedLabel } from "../db/imageTypes";
import { findLabel, followLabel, storeLabel } from "../db/labels";
import { searchText, searchWords } from "../db/textKeys";
import { newId } from "../device/ids";
import { queueLabel } from "../sync/queue";
import type { Archive } from "./archive";

export const UNCATEGORISED = "Uncategorised";

type Typed = Pick<LabelFields, "name"> & Partial<LabelFields>;

/** A name as it is stored. A tag is in lower case, without a leading #. */
export function tidyLabelName(kind: LabelKind, typed: string): string {
  const name = typed.normalize("NFC").replace(/\s+/g, " ").trim();
  return kind === "tag" ? name.replace(/^[#\s]+/, "").toLowerCase() : name;
}

/** Those whose name holds every typed word, whatever the case or accents. */
export function labelsMatching<Label extends NamedLabel>(labels: Label[], typed: string): Label[] {
  const words = searchWords(typed);
  if (words.length === 0) return labels;
  return labels.filter(({ name }) => {
    const text = searchText(name);
    return words.every((word) => text.includes(word));
  });
}

async function save(tx: Transaction, label: LabelRecord, typed: Typed): Promise<NamedLabel> {
  const { id, kind } = label;
  const name = labelNameSchema(kind).validateSync(tidyLabelName(kind, typed.name));
  if (kind === "tag" && name.includes(",")) throw new Error("A tag's name can't hold a comma");
  const holder = await findLabel(tx, kind, name);
  if (holder && holder.id !== id) {
    throw new Error(`There is already a ${kind} named “${holder.name}”`);
  }

  const fields = { name, description: typed.description?.trim() ?? label.description };
  const changed = (["name", "description"] as const).filter((key) => fields[key] !== label[key]);
  if (changed.length === 0) return { id, name };
  const stamps = { ...label.stamps };
  for (const key of changed) stamps[key] = nextStamp(Date.now(), stamps[key]);
  const saved = { ...label, ...fields, stamps };
  labelSchema.validateSync(saved);
  await storeLabel(tx, saved);
  await queueLabel(tx, label.name === "" ? "create" : "update", id);
  return { id, name };
}

function create(tx: Transaction, kind: LabelKind, typed: Typed): Promise<NamedLabel> {
  const blank = { name: "", description: "", stamps: {}, deletedAt: null, mergedInto: null };
  return save(tx, { ...blank, id: newId(), kind, createdAt: nextStamp(Date.now()) }, typed);
}

/** Resolves to its id. A name that is in use, in any case, is refused. */
export function createLabel({ db }: Archive, kind: LabelKind, typed: Typed): Promise<string> {
  return db.write(async (tx) => (await create(tx, kind, typed)).id);
}

export async function findOrCreateTag(tx: Transaction, name: string): Promise<string> {
  const found = await findLabel(tx, "tag", tidyLabelName("tag", name));
  return (found ?? (await create(tx, "tag", { name }))).id;
}

/** The label that stands for `id` now. Another device may have merged or deleted it. */
export async function requireLabel(
  tx: Transaction,
  kind: LabelKind,
  id: string,
): Promise<LabelRecord> {
  const label = await followLabel(tx, id);
  if (label?.kind !== kind) throw new Error(`That ${kind} has been deleted`);
  return label;
}

export function editLabel(
  { db }: Archive,
  kind: LabelKind,
  id: string,
  typed: Typed,
): Promise<void> {
  return db.write(async (tx) => void (await save(tx, await requireLabel(tx, kind, id), typed)));
}

/** Its images stay, without it. */
export function deleteLabel({ db }: Archive, id: string): Promise<void> {
  return db.write(async (tx) => {
    const label = await followLabel(tx, id);
    if (!label) return;
    await storeLabel(tx, { ...label, deletedAt: nextStamp(Date.now()) });
    await queueLabel(tx, "delete", label.id);
  });
}
