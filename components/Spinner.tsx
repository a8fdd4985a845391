import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "../hooks/usePalette";

export function Spinner({ label = "Working" }: { label?: string }): ReactNode {
  return <ActivityIndicator color={usePalette().accent} aria-label={label} />;
}
