import { phone } from "./support/phone";

test.each([
  ["en-GB", "4 May 2026"],
  ["en-US", "May 4, 2026"],
  ["fr-FR", "4 May 2026"],
])("in English, a phone set to %s writes %s", (locale, written) => {
  phone.reset();
  phone.device.locale = locale;
  expect(jest.requireActual("@/services/local-date").writeDate(new Date(2026, 4, 4, 12).getTime())).toBe(written);
});
