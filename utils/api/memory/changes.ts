import type { Changes } from "../../../contract/changes";
import { newId } from "../../device/ids";
import type { MemoryState } from "./state";

export function changesSince(
  state: MemoryState,
  userId: string,
  since: string | null,
  pageSize: number,
): Changes {
  const reached = since === null ? 0 : state.cursors.get(since);
  const after = reached ?? 0;
  const images = [...state.images.values()]
    .filter(({ record, change }) => record.ownerId === userId && change > after)
    .sort((a, b) => a.change - b.change);
  const more = images.length > pageSize;
  const cursor = newId();
  state.cursors.set(cursor, more ? images[pageSize - 1].change : state.nextChange());
  return {
    labels: [...state.labels.values()]
      .filter(({ ownerId, change }) => ownerId === userId && change > after)
      .map(({ record }) => record),
    images: images.slice(0, pageSize).map(({ record }) => record),
    cursor,
    more,
    restarted: reached === undefined,
  };
}
