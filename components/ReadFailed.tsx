import type { ReactNode } from "react";
import { messageOf } from "../utils/device/errorLog";
import { Button } from "./Button";
import { StateMessage } from "./StateMessage";

/** Stands where a query's result would have been. */
export function ReadFailed({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <StateMessage icon="alert-circle-outline" title="This did not load" message={messageOf(error)}>
      <Button label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
