import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { StateMessage } from "../../components/StateMessage";

interface Props {
  cause: string;
  onRetry: () => void;
}

export function OpenFailedScreen({ cause, onRetry }: Props): ReactNode {
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="Your archive did not open"
      message={`Nothing in it was changed. ${cause}`}
    >
      <Button label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
