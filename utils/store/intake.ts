import type { BackgroundTask } from "./store";

export const keepIntakeWhole: BackgroundTask = () => () => {};
