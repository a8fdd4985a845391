import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { keepOfflineCopy } from "../utils/device/offlineCopy";
import { App } from "./App";

void preventAutoHideAsync();
registerRootComponent(App);
keepOfflineCopy();
