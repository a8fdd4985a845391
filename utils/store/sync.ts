import type { BackgroundTask } from "./store";

export const keepInSync: BackgroundTask = () => () => {};
