import type { ReactNode } from "react";
import { ChoiceRow } from "../../components/ChoiceRow";
import { Section } from "../../components/Section";
import { Sheet } from "../../components/Sheet";

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value;
  footer?: string;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** A short list of which one is chosen. Choosing closes it. */
export function ChoiceSheet<Value>(props: Props<Value>): ReactNode {
  const { title, choices, chosen, footer, onChoose, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <Section footer={footer}>
        {choices.map(({ value, ...row }) => (
          <ChoiceRow
            key={String(value)}
            {...row}
            chosen={value === chosen}
            onPress={() => {
              onChoose(value);
              onClose();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
