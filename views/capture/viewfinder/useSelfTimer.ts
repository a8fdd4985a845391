import { useEffect, useEffectEvent, useState } from "react";

interface SelfTimer {
  /** Null unless it is counting. */
  secondsLeft: number | null;
  start(seconds: number): void;
  cancel(): void;
}

/** Counts down to `fire`, and gives up if the camera stops being `ready`. */
export function useSelfTimer(ready: boolean, fire: () => void): SelfTimer {
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  if (!ready && secondsLeft !== null) setSecondsLeft(null);

  const tick = useEffectEvent(() => {
    if (secondsLeft === null) return;
    if (secondsLeft === 1) fire();
    setSecondsLeft(secondsLeft > 1 ? secondsLeft - 1 : null);
  });
  const counting = secondsLeft !== null;
  useEffect(() => {
    if (!counting) return;
    const ticking = setInterval(() => tick(), 1000);
    return () => clearInterval(ticking);
  }, [counting]);

  return { secondsLeft, start: setSecondsLeft, cancel: () => setSecondsLeft(null) };
}
