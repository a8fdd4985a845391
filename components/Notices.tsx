import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack, YStack } from "tamagui";
import { COLUMN_WIDTH, TAB_BAR_HEIGHT } from "../constants/layout";
import { useObservable } from "../hooks/useObservable";
import { notice } from "../utils/device/notices";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const HEADER_CLEARANCE = 68;

const dismiss = (): void => notice.set(null);

export function Notices(): ReactNode {
  const current = useObservable(notice);
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.text);
    const timer = setTimeout(dismiss, current.durationMs ?? (current.failure ? 12_000 : 5000));
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { text, failure, action, atTop } = current;
  return (
    <YStack
      position="absolute"
      left="$3"
      right="$3"
      {...(atTop ? { top: top + HEADER_CLEARANCE } : { bottom: bottom + TAB_BAR_HEIGHT + 12 })}
      alignItems="center"
      pointerEvents="box-none"
    >
      <XStack
        role={failure ? "alert" : "status"}
        width="100%"
        maxWidth={COLUMN_WIDTH}
        paddingLeft="$4"
        paddingVertical="$1"
        alignItems="center"
        borderRadius="$panel"
        borderWidth={1}
        borderColor="$line"
        backgroundColor={failure ? "$redFill" : "$bar"}
        boxShadow="0 4px 16px rgba(0,0,0,0.2)"
        y={0}
        enterStyle={{ y: atTop ? -16 : 16 }}
        transition="settle"
      >
        <Text kind="small" flex={1} paddingVertical="$2" color={failure ? "$redText" : "$text"}>
          {text}
        </Text>
        {action && (
          <Button
            bare
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </XStack>
    </YStack>
  );
}
