import { useIsFocused } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { YStack } from "tamagui";
import { IconButton } from "../../components/IconButton";
import { Segments } from "../../components/Segments";
import { COLUMN_WIDTH } from "../../constants/layout";
import type { StackRoutes } from "../../constants/routes";
import type { Lab } from "../../contract/labs";
import { can } from "../../contract/roles";
import { useLab } from "../../hooks/useLabs";
import { useWorkspace } from "../../hooks/useStore";
import { logError } from "../../utils/device/errorLog";
import { markRead } from "../../utils/labs/actions";
import { offerPush } from "../../utils/labs/push";
import { LabFeed } from "./LabFeed";
import { LabMembers } from "./LabMembers";
import { WithLab } from "./WithLab";

type Props = StackScreenProps<StackRoutes, "LabDetail">;

export function LabDetailScreen({ route, navigation }: Props): ReactNode {
  const { id } = route.params;
  const lab = useLab(id);
  const title = lab?.name ?? "Lab";
  const manages = can(lab?.role ?? null, "manage");

  useLayoutEffect(() => {
    const onPress = (): void => navigation.navigate("LabSettings", { id });
    navigation.setOptions({
      title,
      headerRight: () =>
        manages && <IconButton icon="settings-outline" label="Lab settings" onPress={onPress} />,
    });
  }, [navigation, id, title, manages]);

  return <WithLab id={id}>{(shown) => <LabTabs lab={shown} />}</WithLab>;
}

const TABS = [
  { value: "images", label: "Images" },
  { value: "members", label: "Members" },
] as const;

function LabTabs({ lab }: { lab: Lab }): ReactNode {
  const workspace = useWorkspace();
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("images");
  const reading = useIsFocused() && tab === "images";

  useEffect(() => void offerPush(workspace), [workspace]);
  useEffect(() => {
    if (!reading || lab.unreadCount === 0) return;
    markRead(workspace, lab.id).catch((error: unknown) => logError("Marking a lab read", error));
  }, [workspace, lab, reading]);

  return (
    <YStack flex={1}>
      <YStack
        alignSelf="center"
        width="100%"
        maxWidth={COLUMN_WIDTH}
        paddingHorizontal="$4"
        paddingTop="$3"
      >
        <Segments options={TABS} value={tab} onChange={setTab} />
      </YStack>
      {tab === "images" ? <LabFeed lab={lab} /> : <LabMembers lab={lab} />}
    </YStack>
  );
}
