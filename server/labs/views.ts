import { sql } from "kysely";
import type { Lab, Member } from "../../contract/labs";
import { refusal } from "../../contract/refusals";
import { can } from "../../contract/roles";
import type { Db } from "../db/tables";

const MEMBER_COUNT = sql<number>`(select count(*) from memberships where lab_id = labs.id)`;

const UNREAD_COUNT = sql<number>`
  (select count(*) from images
    where lab_id = labs.id and posted_seq > mine.read_seq and coalesce(owner_id, '') <> mine.user_id)
  + (select count(*) from comments
    where lab_id = labs.id and created_seq > mine.read_seq and author_id <> mine.user_id
      and (select lab_id from images where id = comments.image_id) = labs.id)`;

/** The user's labs, or just the one named, in the order in which they joined. */
export async function readLabs(db: Db, userId: string, labId?: string): Promise<Lab[]> {
  const rows = await db
    .selectFrom("memberships as mine")
    .innerJoin("labs", "labs.id", "mine.labId")
    .selectAll("labs")
    .select(["mine.role", MEMBER_COUNT.as("memberCount"), UNREAD_COUNT.as("unreadCount")])
    .where((eb) => eb.and({ "mine.userId": userId, "mine.labId": labId }))
    .orderBy("mine.joinedAt")
    .execute();
  return rows.map((row) => ({
    ...row,
    joinCode: can(row.role, "manage") ? row.joinCode : null,
    joinLocked: !!row.joinLocked,
  }));
}

export async function readLab(db: Db, labId: string, userId: string): Promise<Lab> {
  const [lab] = await readLabs(db, userId, labId);
  if (!lab) throw refusal("labNotFound");
  return lab;
}

export function readMembers(db: Db, labId: string): Promise<Member[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "userId")
    .select(["userId", "displayName", "role", "joinedAt"])
    .where("labId", "=", labId)
    .orderBy("joinedAt")
    .execute();
}
