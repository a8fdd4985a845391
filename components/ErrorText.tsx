import type { ReactNode } from "react";
import { Text } from "./Text";

/** Shows a message, and has a screen reader say it. Nothing without one. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text kind="small" color="$redText" role="alert">
      {message}
    </Text>
  );
}
