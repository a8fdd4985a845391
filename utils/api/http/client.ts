// The axios instance that every part of the HTTP form shares. It rejects only with ApiError.
import axios, { type AxiosError, type AxiosInstance } from "axios";
import { ApiError } from "../error";

export interface Connection {
  serverUrl: string;
  /** Null before signing in. */
  token: string | null;
  /** Called when the server no longer accepts the token. */
  onUnauthorized?: () => void;
}

const ANSWER_TIMEOUT_MS = 30_000;

export function createClient(connection: Connection): AxiosInstance {
  const client = axios.create({
    baseURL: connection.serverUrl,
    headers: authorization(connection),
    timeout: ANSWER_TIMEOUT_MS,
  });
  client.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers 200 to anything.
      if (String(response.headers["content-type"]).startsWith("text/html")) {
        throw new ApiError(null, "That address answered with a web page. Is it the right server?");
      }
      return response;
    },
    ({ response }: AxiosError<{ message?: unknown } | null>) => {
      if (!response) throw new ApiError(null);
      const { status, data, headers } = response;
      throw refused(connection, status, data?.message, Number(headers["retry-after"]) || undefined);
    },
  );
  return client;
}

export function authorization({ token }: Connection): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function refused(
  { token, onUnauthorized }: Omit<Connection, "serverUrl">,
  status: number,
  message?: unknown,
  retryAfter?: number,
): ApiError {
  if (status === 401 && token !== null) onUnauthorized?.();
  const words = typeof message === "string" ? message : `The server answered with error ${status}.`;
  return new ApiError(status, words, retryAfter);
}
