import { translator } from "@/i18n/translator";

import { phoneRegion } from "./phone-region";

/** In the app's language and the phone's region: English alone would give every rider American dates. */
export function writeDate(at: number | string, { withTime = false } = {}): string {
  const locale = [translator.language, phoneRegion()].filter(Boolean).join("-");
  const time = withTime ? ({ hour: "numeric", minute: "2-digit" } as const) : {};
  return new Date(at).toLocaleString(locale, { day: "numeric", month: "short", year: "numeric", ...time });
}
