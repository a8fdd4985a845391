import type { Comment } from "../../../../contract/labs";
import { commentSchema } from "../../../../contract/labSchemas";
import { nextStamp } from "../../../../contract/merge";
import { parse, refusal } from "../../../../contract/refusals";
import { commentRights } from "../../../../contract/roles";
import { newId } from "../../../device/ids";
import type { LabsApi } from "../../labsApi";
import { imageFor } from "../images";
import type { Caller } from "../state";
import { logChange, shownComment } from "./feed";
import { roleOf, tellLab, type LabTables, type MemoryLab } from "./tables";

export function dropComment(tables: LabTables, lab: MemoryLab, commentId: string): void {
  lab.comments.delete(commentId);
  logChange(tables, lab, "comment", commentId);
  tellLab(tables, lab, { type: "comment.deleted", labId: lab.record.id, commentId });
}

export function commentCalls(
  tables: LabTables,
  caller: Caller,
): Pick<LabsApi, "addComment" | "editComment" | "deleteComment"> {
  const { state, labs } = tables;

  function save(lab: MemoryLab, comment: Comment): Comment {
    const held = lab.comments.get(comment.id);
    const change = logChange(tables, lab, "comment", comment.id);
    lab.comments.set(comment.id, { comment, added: held?.added ?? change });
    const type = held ? "comment.updated" : "comment.created";
    tellLab(tables, lab, { type, labId: comment.labId, comment });
    return comment;
  }

  function commentFor(id: string, right: "edit" | "delete"): [MemoryLab, Comment] {
    const userId = caller().id;
    for (const lab of labs.values()) {
      const comment = shownComment(lab, id);
      const role = roleOf(lab, userId);
      if (!comment || !role) continue;
      const rights = commentRights({ role, isAuthor: comment.authorId === userId });
      if (!rights[right]) throw refusal("notYourComment");
      return [lab, comment];
    }
    throw refusal("commentNotFound");
  }

  return {
    async addComment(imageId, sent) {
      const { id: authorId, displayName: authorName } = caller();
      const { id = newId(), body } = parse(commentSchema, sent);
      const lab = labs.get(imageFor(state, caller, imageId, "read").record.labId ?? "");
      if (!lab || !roleOf(lab, authorId)) throw refusal("notInLab");
      if (lab.log.has(id)) return commentFor(id, "edit")[1];
      const times = { createdAt: nextStamp(state.now()), editedAt: null };
      return save(lab, { id, imageId, labId: lab.record.id, authorId, authorName, body, ...times });
    },

    async editComment(id, typed) {
      const [lab, comment] = commentFor(id, "edit");
      const { body } = parse(commentSchema, { body: typed });
      return save(lab, { ...comment, body, editedAt: nextStamp(state.now()) });
    },

    async deleteComment(id) {
      dropComment(tables, commentFor(id, "delete")[0], id);
    },
  };
}
