import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "../hooks/usePalette";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const palette = usePalette();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: palette.line }}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: palette.accent }} />
    </View>
  );
}
