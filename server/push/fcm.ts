import { gaxios, JWT } from "google-auth-library";
import { ALERT_CHANNEL } from "../../contract/alerts";
import { SEND_TIMEOUT_MS, type Sender } from "./sender";
import type { FcmSettings } from "./settings";

interface Refusal {
  error?: { details?: { errorCode?: string; fieldViolations?: { field: string }[] }[] };
}

/** INVALID_ARGUMENT alone is not enough: it is also the answer to a fault in the message. */
function blamesToken(error: unknown): boolean {
  const details = (error as gaxios.GaxiosError<Refusal>).response?.data?.error?.details ?? [];
  return details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === "UNREGISTERED" ||
      fieldViolations?.some(({ field }) => field === "message.token"),
  );
}

export function createFcmSender({ url, account }: FcmSettings): Sender {
  const defaults = { fetchImplementation: fetch, timeout: SEND_TIMEOUT_MS };

  // The library would ask a fixed address for its access tokens, whatever the key file names.
  const issuer = new gaxios.Gaxios(defaults);
  const ask = issuer.request.bind(issuer);
  issuer.request = (options) => ask({ ...options, url: account.token_uri });
  const auth = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: "https://www.googleapis.com/auth/firebase.messaging",
    transporter: issuer,
  });

  const messages = new gaxios.Gaxios({
    ...defaults,
    url: new URL(`/v1/projects/${account.project_id}/messages:send`, url),
    method: "POST",
    retryConfig: { retry: 2, httpMethodsToRetry: ["POST"], statusCodesToRetry: [[500, 599]] },
  });
  return {
    async send(token, { title, body, target }) {
      const message = {
        token,
        notification: { title, body },
        data: target,
        android: { priority: "HIGH", notification: { channel_id: ALERT_CHANNEL } },
      };
      try {
        await messages.request({ headers: await auth.getRequestHeaders(), data: { message } });
        return "sent";
      } catch (error) {
        if (blamesToken(error)) return "dead";
        throw error;
      }
    },
  };
}
