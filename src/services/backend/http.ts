import { create } from "axios";

import { SERVER_URL } from "./address";
import { BackendError, throwBackendError } from "./backend-error";

export const CALL_TIMEOUT_MS = 30_000;

/** Calls our own server and no other. A failure rejects with a `BackendError`. */
export const http = create({ baseURL: SERVER_URL ?? undefined, allowAbsoluteUrls: false, timeout: CALL_TIMEOUT_MS });

http.interceptors.request.use((request) => {
  if (!SERVER_URL) throw new BackendError("noServer");
  return request;
});
http.interceptors.response.use(undefined, throwBackendError);
