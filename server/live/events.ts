// What one instance tells the others. Ids only: PostgreSQL carries at most 8,000 bytes an event.

export interface ImageEvent {
  type: "image.posted" | "image.updated" | "image.removed";
  labId: string;
  imageId: string;
}

export interface CommentEvent {
  type: "comment.created" | "comment.updated" | "comment.deleted";
  labId: string;
  commentId: string;
}

export type LabEvent = ImageEvent | CommentEvent | { type: "lab.changed"; labId: string };

export type ServerEvent =
  | LabEvent
  | { type: "lab.left"; labId: string; userId: string }
  | { type: "session.ended"; sessionId: string };
