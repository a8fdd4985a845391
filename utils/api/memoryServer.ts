// The Api without a network, for tests. It shares its schemas and rules with the real server.
import { Refusal, refusal } from "../../contract/refusals";
import { ApiError } from "./error";
import { refused, type Connection } from "./http/client";
import { accountCalls } from "./memory/accounts";
import { changesSince } from "./memory/changes";
import { fileCalls } from "./memory/files";
import { imageCalls } from "./memory/images";
import { labelCalls } from "./memory/labels";
import { createMemoryLabs, type MemoryLabs } from "./memory/labs";
import type { Caller, MemoryState, MemoryTables } from "./memory/state";
import type { Api } from "./types";

export interface Call {
  name: keyof Api;
  args: unknown[];
}

/** Stands between app and server. It may call `deliver` late, twice or never. */
export type Network = (call: Call, deliver: () => Promise<unknown>) => Promise<unknown>;

export interface MemoryServer {
  state: MemoryState & { labs: MemoryLabs };
  /** Replace it to make calls fail or wait. */
  network: Network;
  connect(connection: Omit<Connection, "serverUrl">): Api;
  /** Copies the accounts, images and labels. The result puts that copy back. */
  snapshot(): () => void;
}

export const workingNetwork: Network = (_call, deliver) => deliver();

/** Fails every call with this status, or with no answer at all. */
export function failing(status: number | null, message?: string): Network {
  return () => Promise.reject(new ApiError(status, message));
}

function copyTables(from?: MemoryTables): MemoryTables {
  return {
    users: new Map(from?.users),
    tokens: new Map(from?.tokens),
    images: new Map(from?.images),
    deletedEarly: new Map(from?.deletedEarly),
    labels: new Map(from?.labels),
    cursors: new Map(from?.cursors),
  };
}

export function createMemoryServer({ now = () => Date.now(), pageSize = 500 } = {}): MemoryServer {
  let changes = 0;
  // The labs part and the state that it works on each hold the other.
  const state = { ...copyTables(), now, nextChange: () => ++changes } as MemoryServer["state"];
  state.labs = createMemoryLabs(state);

  function connect(connection: Omit<Connection, "serverUrl">): Api {
    const caller: Caller = () => {
      const account = state.users.get(state.tokens.get(connection.token ?? "") ?? "");
      if (!account) throw refusal("signedOut");
      return account.user;
    };
    const { listen, ...calls }: Api = {
      ...accountCalls(state, caller, connection.token),
      ...imageCalls(state, caller),
      ...labelCalls(state, caller),
      ...fileCalls(state, caller),
      ...state.labs.calls(caller),
      changes: async (since) => changesSince(state, caller().id, since, pageSize),
    };

    async function answer({ name, args }: Call): Promise<unknown> {
      try {
        const result: unknown = await Reflect.apply(Reflect.get(calls, name), calls, args);
        return result === undefined ? undefined : JSON.parse(JSON.stringify(result));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw refused(connection, error.status, error.message, error.retryAfter);
      }
    }

    const overNetwork = (Object.keys(calls) as (keyof Api)[]).map((name) => [
      name,
      (...args: unknown[]) => server.network({ name, args }, () => answer({ name, args })),
    ]);
    return { ...Object.fromEntries(overNetwork), listen };
  }

  const server: MemoryServer = {
    state,
    network: workingNetwork,
    connect,
    snapshot() {
      const copy = copyTables(state);
      return () => void Object.assign(state, copyTables(copy));
    },
  };
  return server;
}
