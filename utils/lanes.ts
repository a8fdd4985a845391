/**
 * Runs work one at a time for each key. Calls made while a run is under way share the next run,
 * so a burst costs two, and each caller waits for one that began after it asked.
 */
export function createLanes(): (key: string, work: () => Promise<void>) => Promise<void> {
  const last = new Map<string, Promise<unknown>>();
  const waiting = new Map<string, Promise<void>>();

  return (key, work) => {
    let next = waiting.get(key);
    if (!next) {
      next = Promise.resolve(last.get(key)).then(() => {
        waiting.delete(key);
        return work();
      });
      waiting.set(key, next);
      last.set(key, Promise.allSettled([next]));
    }
    return next;
  };
}
