// Whose archive is open on this device. Null shows Sign-in.
import type { User } from "../../contract/accounts";
import { observable } from "../device/observable";
import { setting } from "../device/settings";

export interface Identity {
  serverUrl: string;
  user: Pick<User, "id" | "displayName" | "email">;
}

export interface Session {
  archiveId: string;
  /** Absent for someone who started without an account. */
  identity?: Identity;
  /** Absent too when the account's last password opened the archive without its server. */
  token?: string;
}

export const session = setting<Session | null>("session", null);

/** How Sign-in opens. */
export interface SignInPrompt {
  form?: "signIn" | "create";
  /** Fills in the form. */
  identity?: Identity;
  /** Why the user is here. */
  reason?: string;
  /** A session without its server, which the user left in order to reconnect it. */
  resume?: Session;
}

export const signInPrompt = observable<SignInPrompt>({});

export function showSignIn(prompt: SignInPrompt = {}): void {
  signInPrompt.set(prompt);
  session.set(null);
}

/** For whatever needs a server: leads to creating an account, or to reconnecting one. */
export function offerAccount(): void {
  const current = session.get();
  showSignIn(
    current?.identity
      ? { form: "signIn", identity: current.identity, resume: current }
      : { form: "create" },
  );
}
