import type { BackgroundTask } from "./store";

export const finishDeletions: BackgroundTask = () => () => {};
