// The mirrored list of labs and their members.
import type { Lab, Member } from "../../contract/labs";
import type { Reader, Transaction } from "./database";

interface LabRow {
  record: string;
  read_here: number;
}

function toLab({ record, read_here }: LabRow): Lab {
  const lab = JSON.parse(record) as Lab;
  return { ...lab, unreadCount: Math.max(0, lab.unreadCount - read_here) };
}

export async function readLabs(db: Reader): Promise<Lab[]> {
  const rows = await db.all<LabRow>("SELECT record, read_here FROM labs ORDER BY id");
  return rows.map(toLab).sort((a, b) => a.name.localeCompare(b.name));
}

export async function readLab(db: Reader, id: string): Promise<Lab | null> {
  const row = await db.first<LabRow>("SELECT record, read_here FROM labs WHERE id = ?", [id]);
  return row && toLab(row);
}

export async function readMembers(db: Reader, labId: string): Promise<Member[]> {
  const row = await db.first<{ members: string }>("SELECT members FROM labs WHERE id = ?", [labId]);
  return row ? (JSON.parse(row.members) as Member[]) : [];
}

export async function saveLab(tx: Transaction, lab: Lab): Promise<void> {
  const { changes } = await tx.run(
    `INSERT INTO labs (id, name, record) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, record = excluded.record, read_here = min(read_here, ?)
     WHERE record <> excluded.record`,
    [lab.id, lab.name, JSON.stringify(lab), lab.unreadCount],
  );
  if (changes > 0) tx.touch("labs");
}

/** Drops these labs with their feeds and comments. The user's own images are not in the mirror. */
export async function dropLabs(tx: Transaction, ids: string[]): Promise<void> {
  const { changes } = await tx.run(
    "DELETE FROM labs WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  if (changes > 0) tx.touch("labs", "comments");
}

export async function saveMembers(
  tx: Transaction,
  labId: string,
  members: Member[],
): Promise<void> {
  await tx.run("UPDATE labs SET members = ? WHERE id = ?", [JSON.stringify(members), labId]);
  tx.touch("labs");
}
