import type { Reader } from "./database";

export interface Totals {
  count: number;
  /** Of all originals. */
  bytes: number;
  /** Originals that are only on the server. */
  remoteCount: number;
  remoteBytes: number;
}

/** Totals of these images, or of the whole archive. */
export async function measureImages(db: Reader, ids?: readonly string[]): Promise<Totals> {
  const [totals] = await db.all<Totals>(
    `SELECT count(*) AS count, total(bytes) AS bytes,
       count(*) FILTER (WHERE original_path IS NULL) AS remoteCount,
       total(bytes) FILTER (WHERE original_path IS NULL) AS remoteBytes
     FROM images
     WHERE deleted_at IS NULL ${ids ? "AND id IN (SELECT value FROM json_each(?))" : ""}`,
    ids && [JSON.stringify(ids)],
  );
  return totals;
}
