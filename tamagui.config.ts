import { createFont, createTamagui, createTokens } from "tamagui";
import { animations } from "./animations";
import { DARK, LIGHT } from "./constants/colors";

const scale = { 0: 0, 1: 4, 2: 8, 3: 12, 4: 16, 5: 24, 6: 32, true: 16 };

// Each weight is a family of its own, which is how both phones and browsers load font files.
const inter = (family: string) =>
  createFont({
    family,
    size: { 1: 12, 2: 14, 3: 16, 4: 20, 5: 28, true: 16 },
    lineHeight: { 1: 16, 2: 20, 3: 22, 4: 26, 5: 34, true: 22 },
  });

export const config = createTamagui({
  animations,
  fonts: { body: inter("Inter"), heading: inter("InterBold") },
  themes: { light: LIGHT, dark: DARK },
  tokens: createTokens({
    space: scale,
    size: scale,
    // No radius may share its name with a colour, which would win.
    radius: { 0: 0, tile: 8, control: 10, panel: 14, pill: 999, true: 10 },
    zIndex: { 0: 0, true: 0 },
  }),
  settings: {
    defaultFont: "body",
    disableSSR: true,
    styleCompat: "react-native",
    defaultPosition: "relative",
  },
});

type Config = typeof config;

declare module "tamagui" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types the tokens
  interface TamaguiCustomConfig extends Config {}
}
