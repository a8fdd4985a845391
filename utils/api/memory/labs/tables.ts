// What the in-memory server holds of labs, and who hears of a change.
import type { Stamp } from "../../../../contract/images";
import type { Comment, Lab, LiveMessage, Member, Role } from "../../../../contract/labs";
import { refusal } from "../../../../contract/refusals";
import { can, type LabAction } from "../../../../contract/roles";
import type { LiveListener } from "../../labsApi";
import type { MemoryState } from "../state";

export interface MemoryLab {
  record: Omit<Lab, "role" | "memberCount" | "unreadCount">;
  /** By user id. `readTo` is a place in the order of changes. */
  members: Map<string, { member: Member; readTo: number }>;
  /** Kept out until the code changes. */
  removed: Set<string>;
  /** `added` is a place in the order of changes. */
  posts: Map<string, { postedAt: Stamp; added: number }>;
  comments: Map<string, { comment: Comment; added: number }>;
  /** The last change of every image and comment that was ever in the lab, by id. */
  log: Map<string, { kind: "image" | "comment"; change: number }>;
}

export interface LabTables {
  state: MemoryState;
  labs: Map<string, MemoryLab>;
  /** Each open socket, to its user's id. */
  sockets: Map<LiveListener, string>;
  /** When each user gave a code that let them into no lab. */
  failedJoins: Map<string, number[]>;
}

export function roleOf(lab: MemoryLab | undefined, userId: string): Role | null {
  return lab?.members.get(userId)?.member.role ?? null;
}

/** A lab that the user is in, if they may also do this in it. */
export function labFor(
  { labs }: LabTables,
  id: string,
  userId: string,
  action: Extract<LabAction, "read" | "manage">,
): MemoryLab {
  const lab = labs.get(id);
  const role = roleOf(lab, userId);
  if (!lab || !role) throw refusal("labNotFound");
  if (!can(role, action)) throw refusal("ownerOnly");
  return lab;
}

/** As over a network, a message arrives later, and only if its socket is still open. */
export function tell({ sockets }: LabTables, userIds: string[], message: LiveMessage): void {
  for (const [listener, userId] of sockets) {
    if (!userIds.includes(userId)) continue;
    void Promise.resolve().then(() => sockets.has(listener) && listener.onMessage(message));
  }
}

export function tellLab(tables: LabTables, lab: MemoryLab, message: LiveMessage): void {
  tell(tables, [...lab.members.keys()], message);
}

/** Call it before taking anyone out, so that they hear of it too. */
export function tellChanged(tables: LabTables, lab: MemoryLab): void {
  tellLab(tables, lab, { type: "lab.changed", labId: lab.record.id });
}
