import { followLabels } from "../../../contract/followLabels";
import { labelSchema } from "../../../contract/labelSchemas";
import { labelKey, type LabelRecord } from "../../../contract/labels";
import { mergeLabel, nextStamp, type ImageState } from "../../../contract/merge";
import { parse, refusal } from "../../../contract/refusals";
import type { BackupApi } from "../types";
import type { Caller, MemoryState } from "./state";

export function labelOf(
  state: MemoryState,
  ownerId: string | null,
  id: string,
): LabelRecord | undefined {
  return state.labels.get(`${ownerId}/${id}`)?.record;
}

export function withLiveLabels<Image extends ImageState>(
  state: MemoryState,
  ownerId: string | null,
  image: Image,
): Image {
  return followLabels(image, (id) => labelOf(state, ownerId, id));
}

export function labelCalls(
  state: MemoryState,
  caller: Caller,
): Pick<BackupApi, "putLabel" | "deleteLabel"> {
  function save(ownerId: string, record: LabelRecord): LabelRecord {
    state.labels.set(`${ownerId}/${record.id}`, { ownerId, record, change: state.nextChange() });
    return record;
  }

  return {
    async putLabel(id, body) {
      const ownerId = caller().id;
      const sent = parse(labelSchema, body);
      const held = labelOf(state, ownerId, id);
      if (held?.deletedAt || held?.mergedInto) return held;
      if (held && held.kind !== sent.kind) throw refusal("labelKindChanged");
      const fresh = { ...sent, id, stamps: {}, deletedAt: null, mergedInto: null };
      const label = mergeLabel<LabelRecord>(held ?? fresh, sent, state.now());
      const namesake = [...state.labels.values()].find(
        ({ ownerId: owner, record }) =>
          owner === ownerId &&
          record.id !== id &&
          !record.deletedAt &&
          !record.mergedInto &&
          record.kind === label.kind &&
          labelKey(record.name) === labelKey(label.name),
      );
      return save(ownerId, { ...label, mergedInto: namesake?.record.id ?? null });
    },

    async deleteLabel(id) {
      const ownerId = caller().id;
      const deletedAt = nextStamp(state.now());
      const held = labelOf(state, ownerId, id);
      if (held?.deletedAt || held?.mergedInto) return;
      const unknown = { id, kind: "tag", name: "", description: "", stamps: {} } as const;
      save(ownerId, { ...unknown, createdAt: deletedAt, mergedInto: null, ...held, deletedAt });
    },
  };
}
