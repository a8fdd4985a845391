import type { ReactNode } from "react";

export function ErrorLogScreen(): ReactNode {
  return null;
}
