// Which of a phone's cameras can stay on the eyepiece, and what to call them.
import type { CameraDevice, DeviceType } from "react-native-vision-camera";

/** In the order offered. Depth sensors are listed as cameras too, and are left out. */
const SINGLE_LENSES: Partial<Record<DeviceType, string>> = {
  "wide-angle": "Main",
  telephoto: "Telephoto",
  "ultra-wide-angle": "Ultra wide",
  external: "External",
};

export interface PhoneLens {
  device: CameraDevice;
  name: string;
}

/** The first is the one to use until the user chooses. */
export function phoneLenses(devices: CameraDevice[]): PhoneLens[] {
  const outward = devices.filter(({ position }) => position !== "front");
  const usable = outward.length > 0 ? outward : devices;
  const lenses = Object.entries(SINGLE_LENSES).flatMap(([type, name]) => {
    const ofType = usable.filter((device) => device.type === type && !device.isVirtualDevice);
    return ofType.map((device, index) => ({
      device,
      name: index === 0 ? name : `${name} ${index + 1}`,
    }));
  });
  // Many Android phones open their main lens only as part of a combined camera.
  const combined = usable.find(({ isVirtualDevice }) => isVirtualDevice);
  const hasMain = lenses.some(({ device }) => device.type === "wide-angle");
  return combined && !hasMain ? [{ device: combined, name: "Main" }, ...lenses] : lenses;
}
