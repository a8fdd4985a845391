import { useField } from "formik";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";
import { useSpecimensQuery } from "../../utils/store/archive";
import { TextField } from "../TextField";
import { Suggestions } from "./Suggestions";

/** A narrow field can go `beside` it. The suggestions then run under both. */
export function SpecimenField({ beside }: { beside?: ReactNode }): ReactNode {
  const [{ value }, , { setValue }] = useField<string>("specimen");
  const typed = value.trim();
  const { data: earlier = [] } = useSpecimensQuery(typed);
  return (
    <YStack>
      <XStack gap="$3">
        <YStack flex={1}>
          <TextField
            name="specimen"
            label="Specimen"
            placeholder="What is it?"
            enterKeyHint="done"
          />
        </YStack>
        {beside && <YStack maxWidth="50%">{beside}</YStack>}
      </XStack>
      <Suggestions
        names={earlier.filter((specimen) => specimen !== typed)}
        icon="time-outline"
        verb="Use"
        onPick={(specimen) => void setValue(specimen)}
      />
    </YStack>
  );
}
