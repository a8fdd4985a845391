import type { ReactNode } from "react";

export function ImageDetailScreen(): ReactNode {
  return null;
}
