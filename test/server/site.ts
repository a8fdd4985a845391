// The server inside the test's own process, on data of its own.
import { randomUUID } from "node:crypto";
import { createAccount } from "../../server/accounts/accounts";
import { startServer } from "../../server/start";
import { createClient, recordOf } from "./client";
import { createData } from "./data";

export async function openSite(settings = {}, webRoot?: string) {
  const data = await createData();
  const env = { ...data.env, ...settings };
  let server = await startServer(env, webRoot);
  const { url } = server;
  env.PORT = new URL(url).port;
  // A connection that outlived a restart would fail its next request.
  const clientFor = (token?: string) => createClient(url, token, { connection: "close" });

  /** An account without a password, which spares the hashing. */
  async function addUser(displayName = "Pupil A") {
    const account = { displayName, email: `${randomUUID()}@example.org` };
    const { token, user } = await server.services.store.write((write) =>
      createAccount(write, account, ""),
    );
    return { ...clientFor(token), id: user.id };
  }

  /** A shared lab with one person in each role, and one image that the member has posted. */
  async function addLab() {
    const [owner, member, viewer] = [
      await addUser("Teacher"),
      await addUser("Pupil A"),
      await addUser("Pupil B"),
    ];
    const { id: labId, joinCode: code } = await owner.ok("POST /labs", {
      name: "Year 9",
      visibility: "shared",
    });
    for (const pupil of [member, viewer]) await pupil.ok("POST /labs/join", { code });
    await owner.ok(`PATCH /labs/${labId}/members/${viewer.id}`, { role: "viewer" });
    const imageId = randomUUID();
    await member.ok(
      `PUT /images/${imageId}`,
      recordOf(Buffer.from("original"), { labId, title: "Onion" }),
    );
    return { owner, member, viewer, labId, code, imageId };
  }

  return {
    url,
    env,
    guest: clientFor(),
    clientFor,
    addUser,
    addLab,
    storedKeys: data.storedKeys,
    get services() {
      return server.services;
    },
    /** `meanwhile` runs while the server is stopped. */
    async restart(meanwhile = () => {}) {
      await server.close();
      await meanwhile();
      server = await startServer(env, webRoot);
    },
    async close() {
      await server.close();
      await data.remove();
    },
  };
}

/** Resolves once `check` stops throwing, for work that the server does after it has answered. */
export async function eventually(check: () => unknown) {
  for (const deadline = performance.now() + 30_000; ;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
}
