import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Lab } from "../../contract/labs";
import {
  commentSchema,
  joinSchema,
  labEditSchema,
  labSchema,
  roleSchema,
} from "../../contract/labSchemas";
import { parse } from "../../contract/refusals";
import type { Write } from "../db/store";
import { idOf, queryOf, withoutAnswer } from "../http/requests";
import type { Services } from "../services";
import { requireRight } from "./access";
import { addComment, deleteComment, editComment, listComments } from "./comments";
import { readFeed } from "./feed";
import { createLab, deleteLab, editLab, regenerateCode } from "./labs";
import { joinLab, markRead, removeMember, setRole } from "./members";
import { readLab, readLabs, readMembers } from "./views";

type LabWork<T> = (write: Write, labId: string) => Promise<T>;

export function labRoutes(app: FastifyInstance, { store }: Services): void {
  async function readableLab(request: FastifyRequest): Promise<string> {
    const labId = idOf(request);
    await requireRight(store.db, labId, request.caller.userId, "read");
    return labId;
  }

  function asOwner<T>(request: FastifyRequest, work: LabWork<T>): Promise<T> {
    const labId = idOf(request);
    return store.write(async (write) => {
      await requireRight(write.db, labId, request.caller.userId, "manage");
      return work(write, labId);
    });
  }

  function changeLab(request: FastifyRequest, change: LabWork<void>): Promise<Lab> {
    return asOwner(request, async (write, labId) => {
      await change(write, labId);
      return readLab(write.db, labId, request.caller.userId);
    });
  }

  app.get("/labs", ({ caller }) => readLabs(store.db, caller.userId));

  app.post("/labs", ({ caller: { userId }, body }) =>
    store.write(async (write) =>
      readLab(write.db, await createLab(write, parse(labSchema, body), userId), userId),
    ),
  );

  app.post("/labs/join", ({ caller, body, ip }) =>
    joinLab(store, parse(joinSchema, body).code, caller.userId, ip),
  );

  app.get("/labs/:id", (request) => readLab(store.db, idOf(request), request.caller.userId));

  app.patch("/labs/:id", (request) =>
    changeLab(request, (write, labId) => editLab(write, labId, parse(labEditSchema, request.body))),
  );

  app.delete(
    "/labs/:id",
    withoutAnswer((request) => asOwner(request, deleteLab)),
  );

  app.post("/labs/:id/code", (request) => changeLab(request, regenerateCode));

  app.get("/labs/:id/members", async (request) =>
    readMembers(store.db, await readableLab(request)),
  );

  app.patch(
    "/labs/:id/members/:userId",
    withoutAnswer((request) =>
      asOwner(request, (write, labId) =>
        setRole(write, labId, idOf(request, "userId"), parse(roleSchema, request.body).role),
      ),
    ),
  );

  app.delete(
    "/labs/:id/members/:userId",
    withoutAnswer((request) =>
      store.write((write) =>
        removeMember(write, idOf(request), idOf(request, "userId"), request.caller.userId),
      ),
    ),
  );

  app.post(
    "/labs/:id/read",
    withoutAnswer((request) =>
      store.write((write) => markRead(write, idOf(request), request.caller.userId)),
    ),
  );

  app.get("/labs/:id/feed", async (request) =>
    readFeed(store.db, await readableLab(request), queryOf(request, "since")),
  );
}

export function commentRoutes(app: FastifyInstance, { store }: Services): void {
  app.get("/images/:id/comments", (request) =>
    listComments(store.db, idOf(request), request.caller.userId),
  );

  app.post("/images/:id/comments", (request) => {
    const comment = parse(commentSchema, request.body);
    return store.write((write) => addComment(write, idOf(request), comment, request.caller.userId));
  });

  app.patch("/comments/:id", (request) => {
    const { body } = parse(commentSchema, request.body);
    return store.write((write) => editComment(write, idOf(request), body, request.caller.userId));
  });

  app.delete(
    "/comments/:id",
    withoutAnswer((request) =>
      store.write((write) => deleteComment(write, idOf(request), request.caller.userId)),
    ),
  );
}
