import { PostgresDialect, sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Client } from "pg";
import { logError } from "../log";
import type { Engine } from "./engine";

const CHANNEL = "microscope_events";
const WRITE_LOCK = 4821;
const RECONNECT_MS = 1000;

export async function openPostgres(connectionString: string): Promise<Engine> {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 30_000 };
  const pool = new pg.Pool(config);
  // A lost connection also fails its query, but unheard it would end the process.
  pool.on("error", logError).on("connect", (client) => client.on("error", logError));

  return {
    dialect: new PostgresDialect({ pool }),

    transact: (db, work) =>
      db.transaction().execute(async (tx) => {
        await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(tx);
        await work(tx);
      }),

    async publish(tx, events) {
      for (const event of events) {
        // PostgreSQL would drop an event that repeats another in the same transaction.
        const payload = JSON.stringify({ event, nonce: randomUUID() });
        await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(tx);
      }
    },

    async listen(listener) {
      let client: Client;
      let retry: NodeJS.Timeout | undefined;

      async function connect(): Promise<void> {
        client = new pg.Client(config);
        client.on("error", logError);
        client.on("notification", ({ payload }) =>
          listener.hear(JSON.parse(String(payload)).event),
        );
        client.once("end", () => {
          listener.missed();
          retry = setTimeout(() => connect().then(listener.missed, logError), RECONNECT_MS);
        });
        await client.connect();
        await client.query(`listen ${CHANNEL}`);
      }

      await connect();
      return async () => {
        clearTimeout(retry);
        await client.removeAllListeners("end").end();
      };
    },
  };
}
