// Empty storage for a server. With TEST_DATABASE_URL and TEST_S3_*, which .ci/services sets, it is
// a new PostgreSQL database and a new S3 bucket.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement: string) {
  const { Client } = await import("pg");
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createBucket(Bucket: string) {
  const { S3 } = await import("@aws-sdk/client-s3");
  const s3 = new S3({
    endpoint: TEST_S3_ENDPOINT,
    region: "us-east-1",
    credentials: { accessKeyId: TEST_S3_ACCESS_KEY_ID, secretAccessKey: TEST_S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
  });
  await s3.createBucket({ Bucket });
  return {
    env: {
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
    },
    keys: async () => ((await s3.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key),
    close: () => s3.destroy(),
  };
}

export async function createData() {
  const name = `test${randomUUID().replaceAll("-", "")}`;
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "microscope-server-"));
  const bucket = TEST_S3_ENDPOINT ? await createBucket(name) : null;
  const env: Record<string, string> = { DATA_DIR, PORT: "0", ...bucket?.env };
  if (onPostgres) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
  }
  const keysOnDisk = () =>
    fs
      .readdirSync(path.join(DATA_DIR, "files"), { recursive: true })
      .filter((key) => key.includes(path.sep));

  return {
    env,
    storedKeys: bucket?.keys ?? keysOnDisk,
    async remove() {
      bucket?.close();
      if (onPostgres) await administer(`drop database ${name} with (force)`);
      fs.rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
