import type { ReactNode } from "react";

export function LabDetailScreen(): ReactNode {
  return null;
}
