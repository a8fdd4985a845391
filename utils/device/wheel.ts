import type { View } from "react-native";

/** How far the wheel turned, in pixels, and where the pointer is from the view's centre. */
export type WheelListener = (distance: number, at: { x: number; y: number }) => void;

/** Phones have no wheel. Returns the way to stop listening. */
export function listenToWheel(_view: View, _listener: WheelListener): () => void {
  return () => {};
}
