import type { PropsWithChildren, ReactNode } from "react";
import { XStack } from "tamagui";
import { Text } from "../../components/Text";

/** A row of a card: a quiet name, and its value as text or chips. */
export function Fact({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <XStack paddingHorizontal="$4" paddingVertical="$3" gap="$3" alignItems="center">
      <Text kind="quiet" minWidth={96}>
        {name}
      </Text>
      <XStack flex={1} gap="$1" flexWrap="wrap" justifyContent="flex-end">
        {typeof children === "string" ? (
          <Text kind="small" flexShrink={1} textAlign="right" userSelect="text">
            {children}
          </Text>
        ) : (
          children
        )}
      </XStack>
    </XStack>
  );
}
