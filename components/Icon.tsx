import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import type { ColorName } from "../constants/colors";
import { usePalette } from "../hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
