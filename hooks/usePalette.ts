import { useThemeName } from "tamagui";
import { DARK, LIGHT, type Palette } from "../constants/colors";

/** The theme's colours as plain values, for components that are not Tamagui's. */
export function usePalette(): Palette {
  return useThemeName() === "dark" ? DARK : LIGHT;
}
