import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Icon";
import { TAB_BAR_HEIGHT } from "../constants/layout";
import type { TabRoutes } from "../constants/routes";
import { usePalette } from "../hooks/usePalette";
import { ArchiveScreen } from "../views/archive/ArchiveScreen";
import { CaptureScreen } from "../views/capture/CaptureScreen";
import { LabsScreen } from "../views/labs/LabsScreen";
import { SettingsScreen } from "../views/settings/SettingsScreen";
import { HEADER } from "./navigationTheme";

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Capture: "aperture",
  Archive: "images",
  Labs: "flask",
  Settings: "settings",
};

export function Tabs(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const options = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    ...HEADER,
    tabBarAccessibilityLabel: name,
    tabBarActiveTintColor: palette.blueText,
    tabBarInactiveTintColor: palette.quiet,
    tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[name]} size={25} color={focused ? "tint" : "quiet"} />
    ),
  });
  return (
    <Tab.Navigator
      initialRouteName="Archive"
      backBehavior="initialRoute"
      screenOptions={({ route }) => options(route.name)}
    >
      <Tab.Screen name="Capture" component={CaptureScreen} options={{ headerShown: false }} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Labs" component={LabsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
