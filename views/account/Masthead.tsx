import { useState, type ReactNode } from "react";
import { Dimensions, Image } from "react-native";
import { YStack } from "tamagui";
import { Text } from "../../components/Text";

/** Below this height the mark shrinks, so that the whole sign-in form shows. */
const TALL = 760;

export function Masthead(): ReactNode {
  // Read once: a keyboard shortens the window, and the page should hold still under it.
  const [tall] = useState(() => Dimensions.get("window").height >= TALL);
  const size = tall ? 132 : 92;
  return (
    <YStack
      alignItems="center"
      gap="$1"
      paddingTop={tall ? "$2" : 0}
      paddingBottom={tall ? "$3" : "$1"}
    >
      <Image
        aria-hidden
        source={require("../../assets/splash.png")}
        style={{ width: size, height: size }}
      />
      <Text kind="title" role="heading" aria-level={1} textAlign="center">
        Microscope Photo Organizer
      </Text>
      <Text kind="quiet" textAlign="center">
        Every slide, timestamped and kept as taken.
      </Text>
    </YStack>
  );
}
