// The browser's own slider, since the phones' one cannot be worked from a keyboard there.
import type { ReactNode } from "react";
import { TOUCH_SIZE } from "../../../constants/layout";
import { usePalette } from "../../../hooks/usePalette";
import type { SliderProps } from "./Slider";

export function Slider({ label, reading, onChange, ...range }: SliderProps): ReactNode {
  const { accent } = usePalette();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={reading}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        width: "100%",
        height: TOUCH_SIZE,
        margin: 0,
        accentColor: accent,
        colorScheme: "dark",
      }}
    />
  );
}
