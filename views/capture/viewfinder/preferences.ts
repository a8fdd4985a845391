// How this device's viewfinder was last set up.
import { setting } from "../../../utils/device/settings";
import { CENTRED_GUIDE } from "./geometry";

export const chosenLens = setting<string | null>("capture.lens", null);
export const gridShown = setting("capture.grid", false);
export const guideShown = setting("capture.guide", true);
export const guideCircle = setting("capture.guideCircle", CENTRED_GUIDE);
export const timerSeconds = setting("capture.timer", 0);
