import type { ReactNode } from "react";
import { Circle } from "tamagui";
import { initials } from "../utils/labs/wording";
import { Text } from "./Text";

const TONES = ["blue", "green", "peach", "red"] as const;

/** Decoration beside a name, in a colour that the name always gets. */
export function Avatar({ name }: { name: string }): ReactNode {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = TONES[sum % TONES.length];
  return (
    <Circle size={32} backgroundColor={`$${tone}Fill`} overflow="hidden" aria-hidden>
      <Text kind="label" fontSize="$1" color={`$${tone}Text`} maxFontSizeMultiplier={1}>
        {initials(name)}
      </Text>
    </Circle>
  );
}
