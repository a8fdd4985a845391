import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

/** One of several rows of which one is chosen. */
export function ChoiceRow({ chosen, ...row }: RowProps & { chosen: boolean }): ReactNode {
  const mark = chosen ? "checkmark-circle" : "ellipse-outline";
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      end={<Icon name={mark} size={22} color={chosen ? "greenText" : "quiet"} />}
      {...row}
    />
  );
}
