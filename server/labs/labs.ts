// What a lab's owner does to the lab itself. Callers have checked the right to.
import { randomInt, randomUUID } from "node:crypto";
import type { LabEdit, LabFields } from "../../contract/labs";
import { refusal } from "../../contract/refusals";
import type { Write } from "../db/store";
import { bit, type Db } from "../db/tables";
import { leavingLab, purgeImages } from "../images/removal";
import { announceLab } from "./feedItems";
import { addMember } from "./members";

const CODES = Array.from({ length: 10_000 }, (_, code) => String(code).padStart(4, "0"));

async function freeCode(db: Db): Promise<string> {
  const labs = await db
    .selectFrom("labs")
    .select("joinCode")
    .where("joinCode", "is not", null)
    .execute();
  const taken = new Set(labs.map((lab) => lab.joinCode));
  const free = CODES.filter((code) => !taken.has(code));
  if (free.length === 0) throw refusal("noFreeCode");
  return free[randomInt(free.length)];
}

/** A new code also lets removed members in again, if they are given it. */
async function setNewCode({ db }: Write, labId: string): Promise<void> {
  await db
    .updateTable("labs")
    .set({ joinCode: await freeCode(db) })
    .where("id", "=", labId)
    .execute();
  await db.updateTable("formerMembers").set({ barred: 0 }).where("labId", "=", labId).execute();
}

async function isShared(db: Db, labId: string): Promise<boolean> {
  const lab = await db
    .selectFrom("labs")
    .select("visibility")
    .where("id", "=", labId)
    .executeTakeFirst();
  return lab?.visibility === "shared";
}

/** Resolves with the new lab's id. */
export async function createLab(write: Write, fields: LabFields, ownerId: string): Promise<string> {
  const id = randomUUID();
  await write.db
    .insertInto("labs")
    .values({ ...fields, id, ownerId, joinLocked: 0, createdAt: write.stamp })
    .execute();
  if (fields.visibility === "shared") await setNewCode(write, id);
  await addMember(write, id, ownerId, "owner");
  return id;
}

export async function regenerateCode(write: Write, labId: string): Promise<void> {
  if (!(await isShared(write.db, labId))) throw refusal("privateLab");
  await setNewCode(write, labId);
  announceLab(write, labId);
}

export async function editLab(
  write: Write,
  labId: string,
  { joinLocked, ...fields }: LabEdit,
): Promise<void> {
  const { db } = write;
  if (fields.visibility === "shared" && !(await isShared(db, labId)))
    await setNewCode(write, labId);
  const closing = fields.visibility === "private";
  await db
    .updateTable("labs")
    .set((eb) => ({
      ...fields,
      joinLocked: joinLocked === undefined ? eb.ref("joinLocked") : bit(joinLocked),
      joinCode: closing ? null : undefined,
    }))
    .where("id", "=", labId)
    .execute();

  const others = db
    .deleteFrom("memberships")
    .where("labId", "=", labId)
    .where("role", "<>", "owner");
  const removed = closing ? await others.returning("userId").execute() : [];
  announceLab(
    write,
    labId,
    removed.map((member) => member.userId),
  );
}

/** Its comments go with it, and its images return to their authors. */
export async function deleteLab(write: Write, labId: string): Promise<void> {
  const { db, seq } = write;
  const images = db.selectFrom("images").select("id").where("labId", "=", labId);
  await purgeImages(write, images.where("ownerId", "is", null));
  for (const image of await images.select("stamps").execute()) {
    await db
      .updateTable("images")
      .set({ ...leavingLab(write, image), seq })
      .where("id", "=", image.id)
      .execute();
  }
  const members = await db
    .deleteFrom("memberships")
    .where("labId", "=", labId)
    .returning("userId")
    .execute();
  await db.deleteFrom("labs").where("id", "=", labId).execute();
  announceLab(
    write,
    labId,
    members.map((member) => member.userId),
  );
}
