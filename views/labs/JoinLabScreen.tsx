import type { ReactNode } from "react";

export function JoinLabScreen(): ReactNode {
  return null;
}
