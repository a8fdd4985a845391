// Pages through rows in the order of their last change. A cursor names a commit and its random
// nonce, so one from before a restore is known for what it is, even once the numbers have caught up.
import { sql, type SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "./tables";

const CURSOR = /^(\d{1,15})\.([\da-f]+)\.(\d{1,15})\.([\w:-]*)$/;

interface Position {
  /** The newest commit when the cursor was made. */
  head: number;
  seq: number;
  key: string;
}

async function readCursor(db: Db, cursor: unknown): Promise<Position | null> {
  const parts = CURSOR.exec(String(cursor));
  if (!parts) return null;
  const [, head, nonce, seq, key] = parts;
  const commit = await db
    .selectFrom("commits")
    .select("nonce")
    .where("seq", "=", Number(head))
    .executeTakeFirst();
  return commit?.nonce === nonce ? { head: Number(head), seq: Number(seq), key } : null;
}

interface Page<Row> {
  rows: Row[];
  /** The newest commit when the page before was read. */
  previousHead: number;
  progress: { cursor: string; more: boolean; restarted: boolean };
}

/** `query` selects from `table`, whose rows are ordered by `seq` and then by `key`. */
export async function readPage<
  Key extends string,
  Row extends { seq: number } & Record<Key, string>,
  From extends keyof Tables,
>(
  db: Db,
  query: SelectQueryBuilder<Tables, From, Row>,
  { table, key, size, since }: { table: From; key: Key; size: number; since: unknown },
): Promise<Page<Row>> {
  const known = await readCursor(db, since);
  const from = known ?? { head: 0, seq: 0, key: "" };
  const head = await db
    .selectFrom("commits")
    .selectAll()
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();

  const order = sql`${sql.ref(`${table}.seq`)}, ${sql.ref(`${table}.${key}`)}`;
  const found = await query
    .where(sql<boolean>`(${order}) > (${from.seq}, ${from.key})`)
    .where(sql.ref(`${table}.seq`), "<=", head.seq)
    .orderBy(order)
    .limit(size + 1)
    .execute();

  const rows = found.slice(0, size);
  const more = found.length > size;
  const next = more ? [rows[size - 1].seq, rows[size - 1][key]] : [head.seq + 1, ""];
  const cursor = [head.seq, head.nonce, ...next].join(".");
  return {
    rows,
    previousHead: from.head,
    progress: { cursor, more, restarted: !!since && !known },
  };
}
