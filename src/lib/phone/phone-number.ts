import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

/** A number copied from a contacts app comes wrapped in these. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * A number as people type it, in E.164, or null when it can't be one. A number with no country code is taken to be in
 * `region`, such as "GB". Length decides, not the list of ranges in use, which goes out of date.
 */
export function toE164(typed: string, region?: string | null): string | null {
  const text = typed.replace(DIRECTION_MARKS, "").replace(/\s+/g, " ").trim();
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  // 00 is dialled for + in most of the world, and is written so even where it is not.
  const readings = [text, text.replace(/^\(\+/, "+(").replace(/^00/, "+")].map((reading) =>
    parsePhoneNumberFromString(reading, { defaultCountry, extract: false }),
  );
  const phone = readings.find((each) => each?.isValid()) ?? readings.find((each) => each?.isPossible());
  return phone && !phone.ext ? phone.number : null;
}

/** An E.164 number in the groups of its country. */
export function writePhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
