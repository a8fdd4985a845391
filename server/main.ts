#!/usr/bin/env node
import path from "node:path";
import { resetPassword } from "./accounts/accounts";
import { openStore } from "./db/store";
import { readSettings } from "./settings";
import { startServer } from "./start";

const USAGE = `Usage:
  microscope-photo-organizer                        Start the server, with the browser app
  microscope-photo-organizer reset-password EMAIL   Give an account a new password

Settings come from the environment: PORT, HOST, DATA_DIR and others. See docs/server.md.`;

async function serve(): Promise<void> {
  const server = await startServer(process.env, path.join(import.meta.dirname, "web"));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
  console.log(`Microscope Photo Organizer is at ${server.url}`);
  console.log(`Its data folder is ${server.dataDir}`);
}

async function reset(email: string): Promise<void> {
  const store = await openStore(readSettings(process.env));
  try {
    console.log(`The new password is ${await resetPassword(store, email)}`);
  } finally {
    await store.close();
  }
}

const [command, ...rest] = process.argv.slice(2);
try {
  if (command === undefined) await serve();
  else if (command === "reset-password" && rest.length === 1) await reset(rest[0]);
  else if (command === "--help" || command === "-h") console.log(USAGE);
  else throw new Error(USAGE);
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
