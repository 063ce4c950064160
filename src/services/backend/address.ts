import { PAGE_ORIGIN } from "./page-origin";

const SECURE = /^https:\/\/[^/]/i;
const PLAIN = /^http:\/\/[^/]/i;
const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/i;

/** Positions and tokens travel to the server, so plain http is only for development builds and for loopback. */
function safeAddress(given: string): string | null {
  const address = given.trim().replace(/\/+$/, "");
  const plainAllowed = process.env.NODE_ENV === "production" ? LOOPBACK : PLAIN;
  return SECURE.test(address) || plainAllowed.test(address) ? address : null;
}

/** With no trailing slash. Null when this build has no server, and then the app calls none. */
export const SERVER_URL = safeAddress(process.env.EXPO_PUBLIC_SERVER_URL || PAGE_ORIGIN || "");
