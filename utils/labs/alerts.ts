// Notifications inside the open app. They need no push service, and a push is not shown meanwhile.
import { commentAlert, postAlert, type AlertTarget, type LabAlert } from "../../contract/alerts";
import type { Workspace } from "../account/workspace";
import { readLabImage } from "../db/labFeed";
import type { Arrivals } from "../db/labMirror";
import { readLab, readNotificationsOn } from "../db/labs";
import { logError } from "../device/errorLog";
import { notice, showNotice } from "../device/notices";
import { observable } from "../device/observable";
import { mirrorOf, type Mirror } from "./mirror";

/** What the user last asked to open from a notice. */
export const openedAlert = observable<AlertTarget | null>(null);

/** The one thing to say of what arrived: a comment on the user's image, or else the latest post. */
export async function alertFor(
  { db, user }: Mirror,
  labId: string,
  { images, comments }: Arrivals,
): Promise<LabAlert | null> {
  const lab = await readLab(db, labId);
  if (!lab || !(await readNotificationsOn(db))) return null;

  for (const comment of comments.filter(({ authorId }) => authorId !== user.id).reverse()) {
    const image = await readLabImage(db, comment.imageId);
    // An image that is posted again brings its old comments back.
    if (image?.ownerId === user.id && comment.createdAt >= image.postedAt) {
      return commentAlert(lab.name, comment);
    }
  }
  const post = images.filter(({ ownerId }) => ownerId !== user.id).at(-1);
  return post ? postAlert(lab.name, post) : null;
}

/** A push can be tapped before its image has reached this device. Without a connection, gives up. */
export async function catchUpWith(workspace: Workspace, target: AlertTarget): Promise<void> {
  try {
    if (await readLabImage(workspace.archive.db, target.imageId)) return;
    const mirror = mirrorOf(workspace);
    await mirror.refreshLabs();
    await mirror.refreshFeed(target.labId);
  } catch (error) {
    logError("Opening a notification", error);
  }
}

let stopWaiting: (() => void) | undefined;

/** A notice that offers an action or reports a failure must not be pushed aside. */
function mayShow(): boolean {
  const { atTop, failure, action } = notice.get() ?? {};
  return !failure && (atTop || !action);
}

export function showAlert({ title, body, target }: LabAlert): void {
  function show(): void {
    if (!mayShow()) return;
    stopWaiting?.();
    showNotice({
      text: `${body} · ${title}`,
      atTop: true,
      action: { label: "Open", onPress: () => openedAlert.set({ ...target }) },
    });
  }
  stopWaiting?.();
  stopWaiting = notice.subscribe(show);
  show();
}

/** For the end of a session: the next user of this device must not see it. */
export function withdrawAlert(): void {
  stopWaiting?.();
  if (notice.get()?.atTop) notice.set(null);
}
