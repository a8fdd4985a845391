import type { ReactNode } from "react";
import { StateMessage } from "../../components/StateMessage";

const REASONS = {
  otherTab: {
    icon: "browsers-outline",
    title: "Already open in another tab",
    message:
      "Your archive opens in one tab at a time. Carry on there, or close it and this tab takes over.",
  },
  insecure: {
    icon: "lock-open-outline",
    title: "This address needs HTTPS",
    message:
      "A browser keeps photos and uses the camera only on an https:// address or on localhost. Ask whoever runs this server for its https:// address.",
  },
} as const;

export function StorageBlockedScreen({ reason }: { reason: keyof typeof REASONS }): ReactNode {
  return <StateMessage {...REASONS[reason]} />;
}
