import type { ReactNode } from "react";
import { Circle } from "tamagui";
import type { Tone } from "../constants/colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Puts the icon on a tinted disc. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ alignItems: "center" }}
    >
      <Circle size={38} backgroundColor={tone ? `$${tone}Fill` : "transparent"}>
        <Icon name={icon} size={tone ? 20 : 24} color={tone ? `${tone}Text` : "text"} />
      </Circle>
    </Touchable>
  );
}
