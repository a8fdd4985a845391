import { useEffect, useId } from "react";

/** Whoever is keeping the screen on. */
export const awake = new Set<string>();

export function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    awake.add(tag);
    return () => void awake.delete(tag);
  }, [tag]);
}
