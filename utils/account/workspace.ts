import pLimit from "p-limit";
import { createHttpApi } from "../api/httpApi";
import type { Api } from "../api/types";
import { openArchive, type Archive } from "../archive/archive";
import { finishHandovers } from "./handovers";
import type { Identity, Session } from "./session";
import { endRefusedSession } from "./signOut";

export interface Account {
  user: Identity["user"];
  api: Api;
}

/** All that one session works on. A new session gets a new workspace and a new store. */
export interface Workspace {
  archive: Archive;
  /** Null without an account, and for an account that is working without its server. */
  account: Account | null;
}

const inTurn = pLimit(1);
let lastClosed: Promise<void> = Promise.resolve();
let markClosed = (): void => {};

/** A database takes one connection, so work on archives outside a session waits for it to close. */
export function betweenSessions<Result>(work: () => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    await lastClosed;
    await finishHandovers();
    return work();
  });
}

export function openWorkspace(session: Session): Promise<Workspace> {
  return betweenSessions(async () => {
    const archive = await openArchive(session.archiveId);
    lastClosed = new Promise((resolve) => (markClosed = resolve));
    return { archive, account: connect(session) };
  });
}

export async function closeWorkspace({ archive }: Workspace): Promise<void> {
  await archive.db.close().finally(markClosed);
}

function connect({ identity, token }: Session): Account | null {
  if (!identity || !token) return null;
  const { serverUrl, user } = identity;
  const onUnauthorized = (): void => endRefusedSession(token);
  return { user, api: createHttpApi({ serverUrl, token, onUnauthorized }) };
}
