import type { ReactNode } from "react";

export function CaptureScreen(): ReactNode {
  return null;
}
