// Pushes for new posts in one's labs and new comments on one's images, never for one's own acts.
import { commentAlert, postAlert } from "../../contract/alerts";
import type { Store } from "../db/store";
import { findImage } from "../images/access";
import { logError } from "../log";
import type { Push } from "../push";
import type { LabEvent, ServerEvent } from "./events";
import { toMessage } from "./messages";

interface Notifier {
  /** For this instance's own events, so that each is pushed once. */
  notify(event: ServerEvent): void;
  close(): Promise<void>;
}

export function createNotifier(store: Store, push: Push): Notifier {
  const { db } = store;
  const underWay = new Set<Promise<void>>();

  async function pushFor(event: LabEvent): Promise<void> {
    const devices = await db
      .selectFrom("memberships")
      .innerJoin("labs", "labs.id", "labId")
      .innerJoin("users", "users.id", "memberships.userId")
      .innerJoin("sessions", "sessions.userId", "users.id")
      .innerJoin("devices", "sessionId", "sessions.id")
      .select(["users.id as userId", "labs.name as labName", "platform", "token"])
      .where("labId", "=", event.labId)
      .where("notificationsOn", "=", 1)
      .execute();
    if (devices.length === 0) return;

    const { labName } = devices[0];
    const message = await toMessage(db, event);
    let dead: string[] = [];
    if (message && "image" in message) {
      const others = devices.filter(({ userId }) => userId !== message.image.ownerId);
      dead = await push.send(others, postAlert(labName, message.image));
    } else if (message && "comment" in message) {
      const { comment } = message;
      const image = await findImage(db, comment.imageId);
      const authors = devices.filter(
        ({ userId }) => userId === image?.ownerId && userId !== comment.authorId,
      );
      dead = await push.send(authors, commentAlert(labName, comment));
    }
    if (dead.length > 0) {
      await store.write((write) =>
        write.db.deleteFrom("devices").where("token", "in", dead).execute(),
      );
    }
  }

  return {
    notify(event) {
      if (event.type !== "image.posted" && event.type !== "comment.created") return;
      const pushing: Promise<void> = pushFor(event)
        .catch(logError)
        .finally(() => underWay.delete(pushing));
      underWay.add(pushing);
    },
    async close() {
      await Promise.all(underWay);
      await push.close();
    },
  };
}
