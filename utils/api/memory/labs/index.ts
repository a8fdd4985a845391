import type { PushDevice } from "../../../../contract/accounts";
import { pushDeviceSchema } from "../../../../contract/accountSchemas";
import type { LiveMessage } from "../../../../contract/labs";
import { parse } from "../../../../contract/refusals";
import type { LabsApi, LiveListener } from "../../labsApi";
import type { Caller, LabRules, MemoryState } from "../state";
import { commentCalls, dropComment } from "./comments";
import { feedSince, followImage } from "./feed";
import { membershipCalls } from "./membership";
import { removeLab, settingsCalls } from "./settings";
import { labFor, roleOf, tell, tellChanged, type LabTables } from "./tables";

export interface MemoryLabs extends LabRules {
  calls(caller: Caller): LabsApi;
  /** The push tokens that have been registered. */
  devices: PushDevice[];
  /** Sends any message on every open socket. */
  emit(message: LiveMessage): void;
  /** Closes the open sockets, and until it is called with `true` turns new ones away. */
  allowSockets(allowed: boolean): void;
}

export function createMemoryLabs(state: MemoryState): MemoryLabs {
  const tables: LabTables = { state, labs: new Map(), sockets: new Map(), failedJoins: new Map() };
  const { labs, sockets } = tables;
  const devices: PushDevice[] = [];
  let socketsAllowed = true;

  function listen(caller: Caller, listener: LiveListener): () => void {
    let wanted = true;
    Promise.resolve()
      .then(() => {
        if (!wanted) return;
        if (!socketsAllowed) throw new Error("Sockets are turned away");
        sockets.set(listener, caller().id);
        listener.onMessage({ type: "ready" });
      })
      .catch(() => wanted && listener.onClose());
    return () => {
      wanted = false;
      sockets.delete(listener);
    };
  }

  return {
    devices,
    emit: (message) => tell(tables, [...sockets.values()], message),
    allowSockets(allowed) {
      socketsAllowed = allowed;
      if (allowed) return;
      const open = [...sockets.keys()];
      sockets.clear();
      open.forEach((listener) => listener.onClose());
    },

    roleIn: (labId, userId) => roleOf(labs.get(labId ?? ""), userId),
    imageChanged: (before, after) => followImage(tables, before, after),
    accountDeleted(userId) {
      for (const lab of [...labs.values()]) {
        if (lab.record.ownerId === userId) removeLab(tables, lab);
        else if (lab.members.delete(userId)) tellChanged(tables, lab);
        for (const [id, { comment }] of [...lab.comments]) {
          if (comment.authorId === userId) dropComment(tables, lab, id);
        }
      }
    },

    calls: (caller) => ({
      ...settingsCalls(tables, caller),
      ...membershipCalls(tables, caller),
      ...commentCalls(tables, caller),
      feed: async (id, since) => feedSince(tables, labFor(tables, id, caller().id, "read"), since),
      async registerDevice(device) {
        caller();
        devices.push(parse(pushDeviceSchema, device));
      },
      listen: (listener) => listen(caller, listener),
    }),
  };
}
