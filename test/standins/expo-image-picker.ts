import type { ImagePickerOptions } from "expo-image-picker";
import { pickInto } from "../pickedFiles";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

export async function launchImageLibraryAsync(options: ImagePickerOptions) {
  const { quality = 1, allowsEditing, preferredAssetRepresentationMode: mode } = options;
  if (quality < 1 || allowsEditing || mode !== "current") {
    throw new Error("With these options the real picker would save each photo again");
  }
  return pickInto("cache", "ImagePicker");
}
