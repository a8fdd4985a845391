import type { Write } from "../db/store";
import { purgeImages } from "../images/removal";
import { announceLab, refreshComments, refreshImages } from "../labs/feedItems";
import { deleteLab } from "../labs/labs";
import { endSessions } from "./sessions";

/** Everything of the user's goes, but for their images in other people's labs, which lose their author. */
export async function deleteAccount(write: Write, userId: string): Promise<void> {
  const { db } = write;
  const memberships = await db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  for (const { labId, role } of memberships) {
    if (role === "owner") await deleteLab(write, labId);
    else announceLab(write, labId);
  }

  const own = db.selectFrom("images").select("id").where("ownerId", "=", userId);
  await purgeImages(write, own.where("labId", "is", null));
  await refreshImages(write, own);
  await refreshComments(
    write,
    db.selectFrom("comments").select("id").where("authorId", "=", userId),
  );
  await db
    .updateTable("images")
    .set({ ownerId: null, categoryId: null })
    .where("ownerId", "=", userId)
    .execute();

  await endSessions(write, "userId", userId);
  await db.deleteFrom("users").where("id", "=", userId).execute();
}
