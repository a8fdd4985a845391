import type { User } from "../../../../contract/accounts";
import type { Lab, Role } from "../../../../contract/labs";
import { joinSchema, roleSchema } from "../../../../contract/labSchemas";
import { nextStamp } from "../../../../contract/merge";
import { parse, refusal } from "../../../../contract/refusals";
import { can } from "../../../../contract/roles";
import { JOIN_FAILURES, secondsToWait } from "../../../../contract/throttle";
import type { LabsApi } from "../../labsApi";
import type { Caller } from "../state";
import { shownComment } from "./feed";
import { labFor, roleOf, tellChanged, type LabTables, type MemoryLab } from "./tables";

/** The lab as one of its members sees it. */
export function labView({ state }: LabTables, lab: MemoryLab, userId: string): Lab {
  const { member, readTo } = seatOf(lab, userId);
  const posts = [...lab.posts].filter(
    ([id, { added }]) => added > readTo && state.images.get(id)?.record.ownerId !== userId,
  );
  const comments = [...lab.comments].filter(
    ([id, { added, comment }]) =>
      added > readTo && comment.authorId !== userId && shownComment(lab, id),
  );
  return {
    ...lab.record,
    joinCode: can(member.role, "manage") ? lab.record.joinCode : null,
    role: member.role,
    memberCount: lab.members.size,
    unreadCount: posts.length + comments.length,
  };
}

function seatOf({ members }: MemoryLab, userId: string) {
  const seat = members.get(userId);
  if (!seat) throw refusal("memberNotFound");
  return seat;
}

export function admit(tables: LabTables, lab: MemoryLab, user: User, role: Role): void {
  const { now, nextChange } = tables.state;
  const { id: userId, displayName } = user;
  const member = { userId, displayName, role, joinedAt: nextStamp(now()) };
  lab.members.set(userId, { member, readTo: nextChange() });
  tellChanged(tables, lab);
}

export function membershipCalls(
  tables: LabTables,
  caller: Caller,
): Pick<LabsApi, "joinLab" | "members" | "setRole" | "removeMember" | "markLabRead"> {
  const { state, labs, failedJoins } = tables;

  function changeableSeat(lab: MemoryLab, userId: string) {
    const seat = seatOf(lab, userId);
    if (!can(seat.member.role, "leave")) throw refusal("ownerStays");
    tellChanged(tables, lab);
    return seat;
  }

  return {
    async joinLab(typed) {
      const user = caller();
      const { code } = parse(joinSchema, { code: typed });
      const failures = failedJoins.get(user.id) ?? [];
      const wait = secondsToWait(failures, JOIN_FAILURES, state.now());
      if (wait > 0) throw refusal("tooManyAttempts", wait);

      const lab = [...labs.values()].find(({ record }) => record.joinCode === code);
      if (lab && roleOf(lab, user.id)) return labView(tables, lab, user.id);
      if (!lab || lab.record.joinLocked || lab.removed.has(user.id)) {
        failedJoins.set(user.id, [...failures, state.now()]);
        throw refusal(lab ? "labClosed" : "codeNotFound");
      }
      admit(tables, lab, user, "member");
      return labView(tables, lab, user.id);
    },

    members: async (labId) =>
      [...labFor(tables, labId, caller().id, "read").members.values()].map(({ member }) => member),

    async setRole(labId, userId, sent) {
      const lab = labFor(tables, labId, caller().id, "manage");
      const { role } = parse(roleSchema, { role: sent });
      changeableSeat(lab, userId).member.role = role;
    },

    async removeMember(labId, userId) {
      const leaving = userId === caller().id;
      const lab = labFor(tables, labId, caller().id, leaving ? "read" : "manage");
      changeableSeat(lab, userId);
      lab.members.delete(userId);
      if (!leaving) lab.removed.add(userId);
    },

    async markLabRead(labId) {
      const userId = caller().id;
      seatOf(labFor(tables, labId, userId, "read"), userId).readTo = state.nextChange();
    },
  };
}
