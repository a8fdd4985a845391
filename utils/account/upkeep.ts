// What the app sees to for as long as it runs, whoever is or is not signed in.
import { online } from "../device/network";
import { clearOutbox } from "../device/share";
import { revokeTokens } from "./signOut";

const REVOKE_EVERY_MS = 60_000;

/** Returns the way to stop. */
export function keepDeviceTidy(): () => void {
  const revoke = (): void => void revokeTokens();
  clearOutbox();
  revoke();
  const timer = setInterval(revoke, REVOKE_EVERY_MS);
  const unsubscribe = online.subscribe(revoke);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
