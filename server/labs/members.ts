import type { Lab, Role } from "../../contract/labs";
import { refusal } from "../../contract/refusals";
import { can } from "../../contract/roles";
import { attempt, joinLimits } from "../accounts/throttle";
import type { Store, Write } from "../db/store";
import { bit, type Db } from "../db/tables";
import { requireRight, roleIn } from "./access";
import { announceLab } from "./feedItems";
import { readLab } from "./views";

export async function addMember(
  write: Write,
  labId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await write.db
    .insertInto("memberships")
    .values({ labId, userId, role, joinedAt: write.stamp, readSeq: write.seq })
    .execute();
  announceLab(write, labId);
}

export function joinLab(store: Store, code: string, userId: string, address: string): Promise<Lab> {
  return attempt(store, joinLimits(userId, address), async (write) => {
    const { db } = write;
    const lab = await db
      .selectFrom("labs")
      .selectAll()
      .where("joinCode", "=", code)
      .executeTakeFirst();
    if (!lab) return refusal("codeNotFound");
    if (!(await roleIn(db, lab.id, userId))) {
      const former = await db
        .selectFrom("formerMembers")
        .selectAll()
        .where((eb) => eb.and({ labId: lab.id, userId }))
        .executeTakeFirst();
      if (lab.joinLocked || former?.barred) return refusal("labClosed");
      // A viewer doesn't become a member by leaving and coming back.
      await addMember(write, lab.id, userId, former?.role ?? "member");
    }
    return readLab(db, lab.id, userId);
  });
}

/** The role of someone in the lab other than its owner. */
async function changeableRole(db: Db, labId: string, userId: string): Promise<Role> {
  const role = await roleIn(db, labId, userId);
  if (!role) throw refusal("memberNotFound");
  if (!can(role, "leave")) throw refusal("ownerStays");
  return role;
}

export async function setRole(
  write: Write,
  labId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await changeableRole(write.db, labId, userId);
  await write.db
    .updateTable("memberships")
    .set({ role })
    .where((eb) => eb.and({ labId, userId }))
    .execute();
  announceLab(write, labId);
}

/** Removing oneself is leaving. Either way, the member's images and comments stay. */
export async function removeMember(
  write: Write,
  labId: string,
  userId: string,
  callerId: string,
): Promise<void> {
  const { db } = write;
  const leaving = userId === callerId;
  await requireRight(db, labId, callerId, leaving ? "read" : "manage");
  const former = { role: await changeableRole(db, labId, userId), barred: bit(!leaving) };
  await db
    .deleteFrom("memberships")
    .where((eb) => eb.and({ labId, userId }))
    .execute();
  await db
    .insertInto("formerMembers")
    .values({ labId, userId, ...former })
    .onConflict((conflict) => conflict.columns(["labId", "userId"]).doUpdateSet(former))
    .execute();
  announceLab(write, labId, [userId]);
}

export async function markRead({ db, seq }: Write, labId: string, userId: string): Promise<void> {
  await requireRight(db, labId, userId, "read");
  await db
    .updateTable("memberships")
    .set({ readSeq: seq })
    .where((eb) => eb.and({ labId, userId }))
    .execute();
}
