import type { LabImage, Stamp } from "./images";

export type Role = "owner" | "member" | "viewer";
export type Visibility = "private" | "shared";

/** The body of `POST /labs`. */
export interface LabFields {
  name: string;
  description: string;
  visibility: Visibility;
}

/** The body of `PATCH /labs/:id`. */
export type LabEdit = Partial<LabFields & { joinLocked: boolean }>;

/** A lab as one of its members sees it. */
export interface Lab extends LabFields {
  id: string;
  ownerId: string;
  /** Null in a private lab, and for everyone but the owner. */
  joinCode: string | null;
  joinLocked: boolean;
  createdAt: Stamp;
  role: Role;
  memberCount: number;
  unreadCount: number;
}

export interface Member {
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: Stamp;
}

export interface Comment {
  id: string;
  imageId: string;
  labId: string;
  authorId: string;
  authorName: string;
  body: string;
  createdAt: Stamp;
  editedAt: Stamp | null;
}

/** One page of `GET /labs/:id/feed?since=`: the present state of whatever changed after the cursor. */
export interface Feed {
  images: LabImage[];
  comments: Comment[];
  removedImageIds: string[];
  removedCommentIds: string[];
  /** Opaque. Pass it as `since` for what follows. */
  cursor: string;
  more: boolean;
  /** The server did not know the cursor and began again. */
  restarted: boolean;
}

/** What the server sends on `/live`. `ready` answers the client's first message, `{ token }`. */
export type LiveMessage =
  | { type: "ready" | "heartbeat" }
  | { type: "image.posted" | "image.updated"; labId: string; image: LabImage }
  | { type: "image.removed"; labId: string; imageId: string }
  | { type: "comment.created" | "comment.updated"; labId: string; comment: Comment }
  | { type: "comment.deleted"; labId: string; commentId: string }
  | { type: "lab.changed"; labId: string };

/** The codes with which the server closes `/live` when reconnecting would not help. */
export const LIVE_CLOSED = { signedOut: 4401, labNotFound: 4404 } as const;

/** Browsers and phones can't see ping frames, so the server also sends a message this often. */
export const LIVE_HEARTBEAT_MS = 10_000;
