// The server inside the test's own process, on data of its own. With TEST_DATABASE_URL and
// TEST_S3_*, which .ci/services sets, that data is in PostgreSQL and S3.
import { CreateBucketCommand, paginateListObjectsV2, S3Client } from "@aws-sdk/client-s3";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { createAccount } from "../../server/accounts/accounts";
import { startServer } from "../../server/start";
import { createClient, recordOf } from "./client";

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty storage, and the settings that point a server at it. */
export async function createData() {
  const name = `test${randomUUID().replaceAll("-", "")}`;
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "microscope-server-"));
  const env: Record<string, string> = { DATA_DIR, PORT: "0" };
  if (TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
  }
  const credentials = {
    accessKeyId: TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
  };
  const s3 =
    TEST_S3_ENDPOINT &&
    new S3Client({
      endpoint: TEST_S3_ENDPOINT,
      region: "us-east-1",
      credentials,
      forcePathStyle: true,
    });
  if (s3) {
    await s3.send(new CreateBucketCommand({ Bucket: name }));
    env.S3_ENDPOINT = TEST_S3_ENDPOINT;
    env.S3_BUCKET = name;
    env.S3_ACCESS_KEY_ID = credentials.accessKeyId;
    env.S3_SECRET_ACCESS_KEY = credentials.secretAccessKey;
  }

  return {
    env,
    async storedKeys() {
      if (!s3) {
        return fs
          .readdirSync(path.join(DATA_DIR, "files"), { recursive: true })
          .filter((key) => key.includes("/"));
      }
      const keys = [];
      for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket: name })) {
        keys.push(...(page.Contents ?? []).map(({ Key }) => Key));
      }
      return keys;
    },
    async remove() {
      if (s3) s3.destroy();
      if (TEST_DATABASE_URL) await administer(`drop database ${name} with (force)`);
      fs.rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}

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
