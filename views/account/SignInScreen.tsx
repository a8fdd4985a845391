import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { StateMessage } from "../../components/StateMessage";
import { startWithoutAccount } from "../../utils/account/session";

export function SignInScreen(): ReactNode {
  return (
    <StateMessage icon="aperture" title="Microscope Photo Organizer">
      <Button label="Start without an account" onPress={startWithoutAccount} />
    </StateMessage>
  );
}
