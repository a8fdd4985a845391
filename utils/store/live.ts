import type { BackgroundTask } from "./store";

export const followLabs: BackgroundTask = () => () => {};
