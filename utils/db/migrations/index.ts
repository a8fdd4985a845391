import { ARCHIVE } from "./001-archive";
import { INTAKE } from "./002-intake";
import { SYNC } from "./003-sync";
import { LABS } from "./004-labs";

/** A database's version is how many of these it has had. Once released, add; never edit. */
export const MIGRATIONS: readonly string[] = [ARCHIVE, INTAKE, SYNC, LABS];
