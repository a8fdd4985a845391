import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = {
  Capture: undefined;
  Archive: undefined;
  Labs: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** From the Archive, previous and next follow its current results. */
  ImageDetail: { id: string; from?: "archive"; tab?: "comments" };
  Organise: undefined;
  CreateLab: undefined;
  JoinLab: undefined;
  LabDetail: { id: string };
  LabSettings: { id: string };
  /** `results` starts on the Archive's current results instead of the whole archive. */
  Export: { scope: "results" } | undefined;
  DeleteAccount: undefined;
  ErrorLog: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
