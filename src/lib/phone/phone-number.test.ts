import { expect, test } from "vitest";

import { toE164, writePhoneNumber } from "./phone-number";

test.each([
  ["07700 900123", "GB", "+447700900123"],
  ["+44 (0)7700 900123", "DE", "+447700900123"],
  ["(+44) 7700 900123", "DE", "+447700900123"],
  ["0044 7700 900123", "FR", "+447700900123"],
  ["0044 7700 900123", "US", "+447700900123"],
  ["0044 7700 900123", null, "+447700900123"],
  ["0011 44 7700 900123", "AU", "+447700900123"],
  ["(202) 555-0123", "US", "+12025550123"],
  ["06.39.98.12.34", "FR", "+33639981234"],
  ["0171/3920012", "DE", "+491713920012"],
  [" \u202a+1\u00a0202\u2011555\u20110123\u202c\n", "419", "+12025550123"],
])("%j typed in %s is %s", (typed, region, e164) => {
  expect(toE164(typed, region)).toBe(e164);
});

test.each([
  ["", "GB"],
  ["Mum", "GB"],
  ["555-0123", "US"],
  ["07700 900123", null],
  ["07700 900123 or 07700 900124", "GB"],
  ["+1 202 555 0123 ext. 4", "US"],
  ["+999 123456789", "GB"],
])("%j typed in %s is no number to text", (typed, region) => {
  expect(toE164(typed, region)).toBeNull();
});

test("a stored number is shown in groups", () => {
  expect(writePhoneNumber("+12025550123")).toBe("+1 202 555 0123");
});
