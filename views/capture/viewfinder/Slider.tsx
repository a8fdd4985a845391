import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { TOUCH_SIZE } from "../../../constants/layout";
import { usePalette } from "../../../hooks/usePalette";

export interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  /** The value as it is shown and spoken. */
  reading: string;
  onChange(value: number): void;
}

export function Slider(props: SliderProps): ReactNode {
  const { label, min, max, step, value, reading, onChange } = props;
  const { accent, quiet, text } = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: reading }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={accent}
      maximumTrackTintColor={quiet}
      thumbTintColor={text}
      style={{ height: TOUCH_SIZE }}
    />
  );
}
