import type { Role } from "../../contract/labs";
import { refusal } from "../../contract/refusals";
import { can } from "../../contract/roles";
import type { Db } from "../db/tables";

export async function roleIn(db: Db, labId: string, userId: string): Promise<Role | null> {
  const membership = await db
    .selectFrom("memberships")
    .select("role")
    .where("labId", "=", labId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return membership?.role ?? null;
}

/** To anyone outside it, a lab doesn't exist. */
export async function requireRight(
  db: Db,
  labId: string,
  userId: string,
  action: "read" | "manage",
): Promise<void> {
  const role = await roleIn(db, labId, userId);
  if (!can(role, action)) throw refusal(role ? "ownerOnly" : "labNotFound");
}
