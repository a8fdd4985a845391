import { Platform } from "react-native";
import { pickInto } from "../pickedFiles";

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (copyToCacheDirectory) return pickInto("cache", "DocumentPicker");
  if (Platform.OS === "ios") return pickInto("tmp", "Inbox");
  throw new Error("Android would hand over content:// addresses of the user's own files");
}
