import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";
import { TOUCH_SIZE } from "../constants/layout";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: ViewStyle;
}

/** Under everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => ({
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        justifyContent: "center",
        opacity: disabled ? 0.45 : pressed ? 0.6 : 1,
        ...style,
      })}
      {...props}
    />
  );
}
