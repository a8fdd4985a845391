// Which archive on this device is whose. It is one stored value, so each change is all or nothing.
import { setting } from "../device/settings";
import type { Identity } from "./session";
import type { Verifier } from "./verifier";

export interface KnownAccount extends Identity {
  archiveId: string;
  verifier: Verifier;
}

/** Work on archives that is decided, and is repeated until it has been done to the end. */
export type Handover =
  /** The archive has a new owner, whose server knows nothing of it. */
  | { kind: "claim"; archiveId: string; backupOn: boolean }
  /** The archive's images go to another, and it is then no more. */
  | { kind: "merge"; archiveId: string; into: string }
  | { kind: "erase"; archiveId: string };

export interface Registry {
  anonymousId: string;
  /** The latest to sign in comes first. */
  accounts: KnownAccount[];
  handovers: Handover[];
}

export const registry = setting<Registry>("registry", {
  anonymousId: "anonymous",
  accounts: [],
  handovers: [],
});

export function updateRegistry(change: (current: Registry) => Partial<Registry>): void {
  registry.set({ ...registry.get(), ...change(registry.get()) });
}
