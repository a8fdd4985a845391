import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { useAction } from "../../../hooks/useAction";

export interface AllowCameraProps {
  /** For a browser. A phone notices the new permission when the app comes back. */
  onRetry(): void;
}

export function AllowCamera(_props: AllowCameraProps): ReactNode {
  const open = useAction("Opening settings", openSettings);
  return <Button label="Open settings" onPress={open.run} />;
}
