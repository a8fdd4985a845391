import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack, YStack } from "tamagui";
import { COLUMN_WIDTH } from "../constants/layout";
import { useFocusedFieldInView } from "../hooks/useFocusedFieldInView";
import { usePalette } from "../hooks/usePalette";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  title: string;
  onClose: () => void;
  /** Stays above the keyboard and never scrolls away. */
  footer?: ReactNode;
  /** For children that bring their own list: the sheet takes a fixed height and does not scroll. */
  list?: boolean;
}

/** A bottom sheet, open while mounted. iOS shows a second one only if it is a child of the first. */
export function Sheet(props: PropsWithChildren<Props>): ReactNode {
  const { title, onClose, footer, list, children } = props;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const { scrim } = usePalette();
  const { scrollProps, content } = useFocusedFieldInView();
  return (
    <Modal
      // A notification can open another screen over this one. What was typed waits for the return.
      visible={focused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{
          flex: 1,
          justifyContent: "flex-end",
          paddingTop: insets.top + 24,
          backgroundColor: scrim,
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <YStack
          flexShrink={1}
          alignSelf="center"
          width="100%"
          maxWidth={COLUMN_WIDTH}
          height={list ? 560 : undefined}
          paddingBottom={insets.bottom}
          borderTopLeftRadius={20}
          borderTopRightRadius={20}
          borderTopWidth={1}
          borderColor="$line"
          backgroundColor="$page"
          y={0}
          enterStyle={{ y: 60 }}
          transition="snap"
        >
          <XStack paddingLeft="$4" paddingRight="$2" paddingTop="$2" alignItems="center">
            <Text kind="title" role="heading" aria-level={2} flex={1} numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </XStack>
          {list ? (
            <YStack flex={1}>{children}</YStack>
          ) : (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              style={{ flexGrow: 0 }}
            >
              <View ref={content} style={{ padding: 16, paddingTop: 8, gap: 12 }}>
                {children}
              </View>
            </ScrollView>
          )}
          {footer && (
            <YStack
              paddingHorizontal="$4"
              paddingVertical="$3"
              gap="$2"
              borderTopWidth={1}
              borderColor="$line"
            >
              {footer}
            </YStack>
          )}
        </YStack>
      </KeyboardAvoidingView>
    </Modal>
  );
}
