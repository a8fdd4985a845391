import type { ReactNode } from "react";

export function LabsScreen(): ReactNode {
  return null;
}
