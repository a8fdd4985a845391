import type { ReactNode } from "react";

export function ArchiveScreen(): ReactNode {
  return null;
}
