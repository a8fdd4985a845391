import type { ReactNode } from "react";

export function LabSettingsScreen(): ReactNode {
  return null;
}
