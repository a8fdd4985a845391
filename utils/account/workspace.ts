import type { User } from "../../contract/accounts";
import type { Api } from "../api/types";
import { openArchive, type Archive } from "../archive/archive";
import type { Session } from "./session";

export interface Account {
  user: Pick<User, "id" | "displayName" | "email">;
  api: Api;
}

/** All that one session works on. A new session gets a new workspace and a new store. */
export interface Workspace {
  archive: Archive;
  /** Null for someone who started without an account. */
  account: Account | null;
}

export async function openWorkspace({ archiveId }: Session): Promise<Workspace> {
  return { archive: await openArchive(archiveId), account: null };
}

export async function closeWorkspace({ archive }: Workspace): Promise<void> {
  await archive.db.close();
}
