import type { ImageRecord } from "./images";
import type { LabelRecord } from "./labels";

/** One page of `GET /changes?since=`: the caller's own records, deleted ones included. */
export interface Changes {
  labels: LabelRecord[];
  images: ImageRecord[];
  /** Opaque. Pass it as `since` for what follows. */
  cursor: string;
  more: boolean;
  /** The server did not know the cursor, as after a restore of its data, and began again. */
  restarted: boolean;
}
