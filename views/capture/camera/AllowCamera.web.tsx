// A page cannot open the browser's settings, so the button shows the way to them.
import { useState, type ReactNode } from "react";
import { YStack } from "tamagui";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import type { AllowCameraProps } from "./AllowCamera";

export function AllowCamera({ onRetry }: AllowCameraProps): ReactNode {
  const [explained, setExplained] = useState(false);
  if (!explained) return <Button label="Open settings" onPress={() => setExplained(true)} />;
  return (
    <YStack role="status" padding="$4" gap="$2" borderRadius="$panel" backgroundColor="$card">
      <Text kind="small">1. Select the icon at the start of the address bar.</Text>
      <Text kind="small">2. In the site settings, set Camera to Allow.</Text>
      <Button label="Try again" onPress={onRetry} />
    </YStack>
  );
}
