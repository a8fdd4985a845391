import type { Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { DARK } from "../constants/colors";
import { usePalette } from "../hooks/usePalette";

const regular = { fontFamily: "Inter", fontWeight: "400" } as const;
const bold = { fontFamily: "InterBold", fontWeight: "400" } as const;

export const HEADER = {
  headerTitleAlign: "center",
  // Keeps a long title clear of the back button.
  headerBackButtonDisplayMode: "default",
  headerTitleStyle: { ...bold, fontSize: 17 },
  headerLeftContainerStyle: { paddingLeft: 4 },
  headerRightContainerStyle: { paddingRight: 8 },
  headerShadowVisible: false,
} as const;

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      dark: palette === DARK,
      fonts: { regular, medium: regular, bold, heavy: bold },
      colors: {
        primary: palette.blueText,
        background: palette.page,
        card: palette.bar,
        text: palette.text,
        border: palette.line,
        notification: palette.badge,
      },
    }),
    [palette],
  );
}
