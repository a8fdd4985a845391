import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Circle, YStack } from "tamagui";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, blocked or failed state. Its children are the buttons that say what to do next. */
export function StateMessage(props: PropsWithChildren<Props>): ReactNode {
  const { icon, title, message, children } = props;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}
    >
      <YStack maxWidth={380} padding="$5" gap="$3" alignItems="center">
        <Circle size={76} backgroundColor="$peachFill">
          <Icon name={icon} size={34} color="peachText" />
        </Circle>
        <Text kind="title" role="heading" aria-level={2} textAlign="center">
          {title}
        </Text>
        {message && (
          <Text color="$quiet" textAlign="center">
            {message}
          </Text>
        )}
        <YStack marginTop="$2" gap="$2" minWidth={180}>
          {children}
        </YStack>
      </YStack>
    </ScrollView>
  );
}
