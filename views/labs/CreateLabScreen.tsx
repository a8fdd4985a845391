import type { ReactNode } from "react";

export function CreateLabScreen(): ReactNode {
  return null;
}
