import { useField } from "formik";
import type { ReactNode } from "react";
import { YStack } from "tamagui";
import { useSpecimensQuery } from "../../utils/store/archive";
import { TextField } from "../TextField";
import { Suggestions } from "./Suggestions";

export function SpecimenField({ name = "specimen" }: { name?: string }): ReactNode {
  const [{ value }, , { setValue }] = useField<string>(name);
  const typed = value.trim();
  const { data: earlier = [] } = useSpecimensQuery(typed);
  return (
    <YStack>
      <TextField
        name={name}
        label="Specimen"
        placeholder="Such as onion skin"
        enterKeyHint="done"
      />
      <Suggestions
        names={earlier.filter((specimen) => specimen !== typed)}
        icon="time-outline"
        verb="Use"
        onPick={(specimen) => void setValue(specimen)}
      />
    </YStack>
  );
}
