import { useEffect, useState } from "react";
import { readSpace, type Space } from "../../utils/archive/intake/space";
import { logError } from "../../utils/device/errorLog";

const LOOK_EVERY_MS = 5000;

/** The free space, read when `watching` begins and every few seconds after. */
export function useSpace(watching: boolean): Space | undefined {
  const [space, setSpace] = useState<Space>();
  useEffect(() => {
    if (!watching) return;
    const look = (): Promise<void> =>
      readSpace().then(setSpace, (error: unknown) => logError("Reading the free space", error));
    void look();
    const looking = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(looking);
  }, [watching]);
  return space;
}
