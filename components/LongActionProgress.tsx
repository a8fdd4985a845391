import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { YStack } from "tamagui";
import type { LongAction } from "../hooks/useLongAction";
import { Button } from "./Button";
import { ProgressBar } from "./ProgressBar";

interface Props {
  label: string;
  action: Pick<LongAction<[]>, "fraction" | "cancel">;
}

/** Mounted while the action runs. A phone that locked itself would suspend the work. */
export function LongActionProgress({ label, action }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <YStack gap="$3">
      <ProgressBar label={label} fraction={action.fraction} />
      <Button tone="grey" label="Cancel" onPress={action.cancel} />
    </YStack>
  );
}
