import type { FastifyInstance } from "fastify";
import { randomUUID } from "node:crypto";
import type { User } from "../../contract/accounts";
import {
  credentialsSchema,
  preferencesSchema,
  pushDeviceSchema,
  registrationSchema,
} from "../../contract/accountSchemas";
import { parse } from "../../contract/refusals";
import { withoutAnswer } from "../http/requests";
import type { Services } from "../services";
import { readUser, register, setPreferences, signIn } from "./accounts";
import { deleteAccount } from "./deletion";
import { endSessions, registerDevice } from "./sessions";

export function signInRoutes(app: FastifyInstance, { store }: Services): void {
  app.post("/auth/register", ({ body, ip }) =>
    register(store, parse(registrationSchema, body), ip),
  );

  app.post("/auth/login", ({ body, ip }) => signIn(store, parse(credentialsSchema, body), ip));

  app.post("/auth/anonymous", () => {
    const user: User = {
      id: randomUUID(),
      displayName: "Anonymous",
      email: null,
      createdAt: new Date().toISOString(),
      notificationsOn: false,
      backupOn: false,
    };
    return { token: null, user };
  });
}

export function accountRoutes(app: FastifyInstance, { store }: Services): void {
  app.post(
    "/auth/logout",
    withoutAnswer(({ caller }) =>
      store.write((write) => endSessions(write, "id", caller.sessionId)),
    ),
  );

  app.get("/account", ({ caller }) => readUser(store.db, caller.userId));

  app.patch("/account", ({ caller, body }) =>
    store.write((write) => setPreferences(write, caller.userId, parse(preferencesSchema, body))),
  );

  app.delete(
    "/account",
    withoutAnswer(({ caller }) => store.write((write) => deleteAccount(write, caller.userId))),
  );

  app.post(
    "/devices",
    withoutAnswer(({ caller, body }) =>
      store.write((write) =>
        registerDevice(write, caller.sessionId, parse(pushDeviceSchema, body)),
      ),
    ),
  );
}
