import { useField } from "formik";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";
import { formatMagnification, parseMagnification } from "../../utils/archive/typed";
import { Chip } from "../Chip";
import { Field } from "../Field";
import { Input } from "../Input";

const USUAL = [40, 100, 400, 1000];

/** The form's `magnification`, which is the text as typed. */
export function MagnificationField(): ReactNode {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField<string>("magnification");
  const current = parseMagnification(value);
  const shown = touched ? error : undefined;
  return (
    <Field label="Magnification" error={shown}>
      <XStack columnGap={4} alignItems="center" flexWrap="wrap">
        {USUAL.map((power) => {
          const [label, chosen] = [formatMagnification(power), power === current];
          return (
            <Chip
              key={power}
              role="checkbox"
              aria-checked={chosen}
              label={label}
              tone={chosen ? "peach" : "grey"}
              onPress={() => void setValue(chosen ? "" : label)}
            />
          );
        })}
        <YStack flexGrow={1} flexBasis={70}>
          <Input
            label="Magnification"
            placeholder="Other"
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            invalid={shown !== undefined}
            onChangeText={(text) => void setValue(text)}
            onBlur={() => void setTouched(true)}
          />
        </YStack>
      </XStack>
    </Field>
  );
}
