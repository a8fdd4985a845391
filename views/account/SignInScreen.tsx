import { useEffect, type ReactNode } from "react";
import { Image } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";
import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { useObservable } from "../../hooks/useObservable";
import { session, signInPrompt } from "../../utils/account/session";
import { startWithoutAccount } from "../../utils/account/signIn";
import { betweenSessions } from "../../utils/account/workspace";
import { forgetScreenAddress } from "../../utils/device/page";
import { AccountForm } from "./AccountForm";

export function SignInScreen(): ReactNode {
  const prompt = useObservable(signInPrompt);
  const { top } = useSafeAreaInsets();
  const { resume } = prompt;
  useEffect(() => {
    forgetScreenAddress();
    // A deleted account's photos go now, without waiting for the next session.
    void betweenSessions(async () => {});
  }, []);

  return (
    <YStack flex={1} paddingTop={top}>
      <Page>
        <YStack
          flexGrow={1}
          width="100%"
          maxWidth={420}
          alignSelf="center"
          justifyContent="center"
          gap="$4"
        >
          <YStack alignItems="center" gap="$1">
            <Image
              aria-hidden
              source={require("../../assets/splash.png")}
              style={{ width: 96, height: 96, marginVertical: -6 }}
            />
            <Text kind="title" role="heading" aria-level={1} textAlign="center">
              Microscope Photo Organizer
            </Text>
            <Text kind="quiet" textAlign="center">
              Every slide, timestamped and kept as taken.
            </Text>
          </YStack>
          {resume ? (
            <Button
              tone="grey"
              label="Carry on without the server"
              onPress={() => session.set(resume)}
            />
          ) : (
            <YStack gap="$1">
              <Button
                tone="peach"
                icon="aperture"
                label="Start without an account"
                onPress={startWithoutAccount}
              />
              <Text kind="caption" textAlign="center">
                Photos stay on this device. Labs and backup need an account.
              </Text>
            </YStack>
          )}
          <AccountForm prompt={prompt} />
        </YStack>
      </Page>
    </YStack>
  );
}
