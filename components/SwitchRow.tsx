import type { ReactNode } from "react";
import { Circle, XStack } from "tamagui";
import { Row, type RowProps } from "./Row";

interface Props extends Pick<RowProps, "title" | "subtitle" | "icon" | "disabled"> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={on}
      onPress={() => onChange(!on)}
      end={
        <XStack
          width={48}
          padding={3}
          borderRadius="$pill"
          backgroundColor={on ? "$greenText" : "$quiet"}
        >
          <Circle size={22} backgroundColor="$card" x={on ? 20 : 0} transition="snap" />
        </XStack>
      }
    />
  );
}
