import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { StateMessage } from "../../components/StateMessage";

interface Props {
  title: string;
  cause: string;
  onRetry: () => void;
}

export function FailedScreen({ title, cause, onRetry }: Props): ReactNode {
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={title}
      message={`Your photos are as they were. ${cause}`}
    >
      <Button label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
