import { labEditSchema, labSchema } from "../../../../contract/labSchemas";
import { nextStamp } from "../../../../contract/merge";
import { parse, refusal } from "../../../../contract/refusals";
import { newId } from "../../../device/ids";
import type { LabsApi } from "../../labsApi";
import { saveImage, type Caller } from "../state";
import { admit, labView } from "./membership";
import { labFor, roleOf, tellChanged, type LabTables, type MemoryLab } from "./tables";

function giveCode({ labs }: LabTables, lab: MemoryLab): void {
  const taken = new Set([...labs.values()].map(({ record }) => record.joinCode));
  const free = Array.from({ length: 10_000 }, (_, code) => String(code).padStart(4, "0")).filter(
    (code) => !taken.has(code),
  );
  if (free.length === 0) throw refusal("noFreeCode");
  lab.record.joinCode = free[Math.floor(Math.random() * free.length)];
  lab.removed.clear();
}

/** Its images go back to their authors. */
export function removeLab(tables: LabTables, lab: MemoryLab): void {
  const { state, labs } = tables;
  tellChanged(tables, lab);
  labs.delete(lab.record.id);
  for (const { record } of [...state.images.values()]) {
    if (record.labId !== lab.record.id) continue;
    const stamps = { ...record.stamps, labId: nextStamp(state.now(), record.stamps.labId) };
    saveImage(state, { ...record, labId: null, stamps });
  }
}

export function settingsCalls(
  tables: LabTables,
  caller: Caller,
): Pick<LabsApi, "labs" | "createLab" | "editLab" | "regenerateCode" | "deleteLab"> {
  const { state, labs } = tables;
  const managed = (id: string) => labFor(tables, id, caller().id, "manage");
  const view = (lab: MemoryLab) => labView(tables, lab, caller().id);

  return {
    async labs() {
      const userId = caller().id;
      return [...labs.values()].filter((lab) => roleOf(lab, userId)).map(view);
    },

    async createLab(fields) {
      const user = caller();
      const lab: MemoryLab = {
        record: {
          ...parse(labSchema, fields),
          id: newId(),
          ownerId: user.id,
          joinCode: null,
          joinLocked: false,
          createdAt: nextStamp(state.now()),
        },
        members: new Map(),
        removed: new Set(),
        posts: new Map(),
        comments: new Map(),
        log: new Map(),
      };
      if (lab.record.visibility === "shared") giveCode(tables, lab);
      labs.set(lab.record.id, lab);
      admit(tables, lab, user, "owner");
      return view(lab);
    },

    async editLab(id, sent) {
      const lab = managed(id);
      const edit = parse(labEditSchema, sent);
      if (edit.visibility === "shared" && lab.record.joinCode === null) giveCode(tables, lab);
      Object.assign(lab.record, edit);
      tellChanged(tables, lab);
      if (edit.visibility === "private") {
        lab.record.joinCode = null;
        lab.members = new Map([...lab.members].filter(([userId]) => userId === caller().id));
      }
      return view(lab);
    },

    async regenerateCode(id) {
      const lab = managed(id);
      if (lab.record.visibility === "private") throw refusal("privateLab");
      giveCode(tables, lab);
      tellChanged(tables, lab);
      return view(lab);
    },

    deleteLab: async (id) => removeLab(tables, managed(id)),
  };
}
