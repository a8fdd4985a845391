// Whose archive is open on this device. Null shows Sign-in.
import { setting } from "../device/settings";

export interface Session {
  archiveId: string;
}

export const session = setting<Session | null>("session", null);

export function startWithoutAccount(): void {
  session.set({ archiveId: "anonymous" });
}
