import type { NavigationState } from "@react-navigation/native";
import { Platform, type ViewStyle } from "react-native";

/** Out of the keyboard's reach, yet still laid out, so that it keeps its scroll position. */
const COVERED = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

/** In a browser a detached screen loses its layout, and with it a list's place. */
export const DETACH_COVERED = COVERED === undefined;

/** Phones hide the screens behind the present one by themselves. Browsers need telling. */
export function coveredStyle(
  key: string,
  { routes, index }: NavigationState,
): ViewStyle | undefined {
  return routes[index].key === key ? undefined : COVERED;
}
