// What the app sees to for as long as it runs, whoever is or is not signed in.
import { online } from "../device/network";
import { clearOutbox } from "../device/share";
import { tellBackupChoice } from "./backupChoice";
import { revokeTokens } from "./signOut";

const RETRY_MS = 60_000;

/** Tells servers what they could not be told at the time. */
function catchUp(): void {
  void revokeTokens();
  void tellBackupChoice();
}

/** Returns the way to stop. */
export function keepDeviceTidy(): () => void {
  clearOutbox();
  catchUp();
  const timer = setInterval(catchUp, RETRY_MS);
  const unsubscribe = online.subscribe(catchUp);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
