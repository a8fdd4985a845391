// Both forms of the Api, for suites that must hold for each.
import { randomUUID } from "node:crypto";
import { createHttpApi } from "../utils/api/httpApi";
import { createMemoryServer } from "../utils/api/memoryServer";
import type { Api } from "../utils/api/types";
import { startServer } from "./runningServer";

export const PASSWORD = "correct horse";

export type Connect = (token: string | null, onUnauthorized?: () => void) => Api;

async function inMemory() {
  const server = createMemoryServer();
  const connect: Connect = (token, onUnauthorized) => server.connect({ token, onUnauthorized });
  return { connect, async stop() {} };
}

async function overHttp() {
  const { url, stop } = await startServer();
  const connect: Connect = (token, onUnauthorized) =>
    createHttpApi({ serverUrl: url, token, onUnauthorized });
  return { connect, stop };
}

/** Declares the suite once for each form. Each gets one server for all of its tests. */
export function describeBothForms(suite: (connect: Connect) => void) {
  describe.each([
    ["in memory", inMemory],
    ["over HTTP", overHttp],
  ])("%s", (_form, start) => {
    let server: Awaited<ReturnType<typeof start>>;
    beforeAll(async () => void (server = await start()));
    afterAll(() => server.stop());
    suite((token, onUnauthorized) => server.connect(token, onUnauthorized));
  });
}

/** A new account, signed in. */
export async function signUp(connect: Connect, displayName = "Teacher") {
  const email = `${randomUUID()}@example.org`;
  const { token, user } = await connect(null).register({ displayName, email, password: PASSWORD });
  return { api: connect(token), token, user, email };
}
