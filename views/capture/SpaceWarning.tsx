import type { ReactNode } from "react";
import { XStack } from "tamagui";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import type { Space } from "../../utils/archive/intake/space";
import { formatBytes } from "../../utils/wording";

export function SpaceWarning({ level, freeBytes }: Space): ReactNode {
  if (level === "ok") return null;
  const free = formatBytes(freeBytes);
  const [tone, message] =
    level === "full"
      ? (["red", `Storage is full: ${free} left. Free some space to capture or import.`] as const)
      : (["peach", `Storage is low: ${free} left.`] as const);
  return (
    <XStack
      role="alert"
      paddingHorizontal="$3"
      paddingVertical="$2"
      gap="$2"
      alignItems="center"
      borderRadius="$panel"
      backgroundColor={`$${tone}Fill`}
    >
      <Icon name="warning-outline" color={`${tone}Text`} />
      <Text kind="small" color={`$${tone}Text`} flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
