import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { YStack } from "tamagui";
import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { ServerError } from "../../components/ServerError";
import { Text } from "../../components/Text";
import { joinSchema } from "../../contract/labSchemas";
import { parse } from "../../contract/refusals";
import { useAction } from "../../hooks/useAction";
import { useWorkspace } from "../../hooks/useStore";
import { joinLab } from "../../utils/labs/actions";
import { codeAfterTyping } from "../../utils/labs/joinCode";
import { CodeBoxes } from "./CodeBoxes";
import { NeedsAccount } from "./NeedsAccount";

export function JoinLabScreen(): ReactNode {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [code, setCode] = useState("");
  /** What happened last, and so which complaint, if any, still applies. */
  const [last, setLast] = useState<"typed" | "badPaste" | "tried">("typed");

  const join = useAction(
    "Joining a lab",
    async () => {
      setLast("tried");
      const { id } = await joinLab(workspace, parse(joinSchema, { code }).code);
      navigation.dispatch(StackActions.replace("LabDetail", { id }));
    },
    { inline: true },
  );

  function onChangeText(typed: string): void {
    const next = codeAfterTyping(code, typed);
    setCode(next ?? code);
    setLast(next === null ? "badPaste" : "typed");
  }

  const error = {
    typed: undefined,
    badPaste: "That has more than four digits. Paste or type only the code",
    tried: join.error,
  }[last];
  return (
    <NeedsAccount>
      <Page>
        <Text color="$quiet" textAlign="center" paddingTop="$4">
          Enter the four-digit code that the lab’s owner gave you.
        </Text>
        <CodeBoxes
          code={code}
          invalid={error !== undefined}
          onChangeText={onChangeText}
          onSubmit={() => void join.run()}
        />
        <YStack minHeight={20} alignItems="center">
          <ServerError doing="Joining" error={error} />
        </YStack>
        <Button label="Join" busy={join.busy} onPress={join.run} />
      </Page>
    </NeedsAccount>
  );
}
