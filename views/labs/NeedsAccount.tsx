import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "../../components/Button";
import { StateMessage } from "../../components/StateMessage";
import { useWorkspace } from "../../hooks/useStore";
import { offerAccount, session } from "../../utils/account/session";

/** Shows its children to someone who is signed in, and offers an account to anyone else. */
export function NeedsAccount({ children }: PropsWithChildren): ReactNode {
  if (useWorkspace().account) return children;
  return session.get()?.identity ? (
    <StateMessage
      icon="cloud-offline-outline"
      title="Labs need your server"
      message="Your archive is open without it. Sign in again to reach your labs."
    >
      <Button label="Sign in" onPress={offerAccount} />
    </StateMessage>
  ) : (
    <StateMessage
      icon="flask-outline"
      title="Labs need an account"
      message="With one you can share images with a class or a group and talk about them. The photos that you have taken can come with you."
    >
      <Button label="Create account" onPress={offerAccount} />
    </StateMessage>
  );
}
