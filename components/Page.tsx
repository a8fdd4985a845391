import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";
import { COLUMN_WIDTH } from "../constants/layout";

/** A screen's scrolling column, clear of the keyboard and the home bar. */
export function Page({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={80}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, alignItems: "center", paddingBottom: bottom }}
    >
      <YStack flexGrow={1} width="100%" maxWidth={COLUMN_WIDTH} padding="$4" gap="$4">
        {children}
      </YStack>
    </KeyboardAwareScrollView>
  );
}
