import envPaths from "env-paths";
import path from "node:path";

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** The addresses of reverse proxies, whose word on a client's address is taken. */
  trustedProxies: string | undefined;
  databaseUrl: string | undefined;
  s3: S3Settings | undefined;
}

function readS3(env: NodeJS.ProcessEnv): S3Settings | undefined {
  const needed = ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"];
  const missing = needed.filter((name) => !env[name]);
  if (missing.length === needed.length) return undefined;
  if (missing.length > 0) throw new Error(`Storage on S3 also needs ${missing.join(" and ")}.`);
  const [endpoint, bucket, accessKeyId, secretAccessKey] = needed.map((name) => String(env[name]));
  return { endpoint, bucket, accessKeyId, secretAccessKey, region: env.S3_REGION || "us-east-1" };
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${env.PORT}".`);
  }
  const userFolder = envPaths("microscope-photo-organizer", { suffix: "" }).data;
  return {
    host: env.HOST || "127.0.0.1",
    port,
    dataDir: path.resolve(env.DATA_DIR || userFolder),
    trustedProxies: env.TRUSTED_PROXIES || undefined,
    databaseUrl: env.DATABASE_URL || undefined,
    s3: readS3(env),
  };
}
