import { type AxiosRequestConfig, create, isAxiosError } from "axios";

import { SERVER_URL } from "./address";
import { BackendError, throwBackendError } from "./backend-error";

export const CALL_TIMEOUT_MS = 30_000;

/** Maps, search and routing are not told who is asking. */
const NEEDS_TOKEN = /^\/(me|groups)(\/|$)/;

interface TokenHolder {
  token(): string | undefined;
  /** The server refused the token that is still the current one. */
  onRefused(): void;
}

let holder: TokenHolder | undefined;

export function setTokenHolder(tokenHolder: TokenHolder): void {
  holder = tokenHolder;
}

const bearer = (token: string): string => `Bearer ${token}`;

/** For a call with a token other than the current one. */
export function withToken(token?: string): AxiosRequestConfig {
  return token ? { headers: { Authorization: bearer(token) } } : {};
}

/** Calls our own server and no other. A failure rejects with a `BackendError`. */
export const http = create({ baseURL: SERVER_URL ?? undefined, allowAbsoluteUrls: false, timeout: CALL_TIMEOUT_MS });

http.interceptors.request.use((request) => {
  if (!SERVER_URL) throw new BackendError("noServer");
  const token = holder?.token();
  if (token && NEEDS_TOKEN.test(request.url ?? "")) request.headers.Authorization ??= bearer(token);
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  const token = holder?.token();
  const refused = isAxiosError(error) && error.response?.status === 401 && error.config?.headers.Authorization;
  if (token && refused === bearer(token)) holder?.onRefused();
  return throwBackendError(error);
});
