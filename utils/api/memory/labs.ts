import type { LabsApi } from "../labsApi";
import type { Caller, LabRules, MemoryState } from "./state";

export interface MemoryLabs extends LabRules {
  calls(caller: Caller): LabsApi;
}

export function createMemoryLabs(_state: MemoryState): MemoryLabs {
  return {
    roleIn: () => null,
    imageChanged() {},
    accountDeleted() {},
    calls: () => ({}) as LabsApi,
  };
}
