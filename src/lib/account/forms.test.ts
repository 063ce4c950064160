import { expect, it } from "vitest";

import { translator } from "@/i18n/translator";
import { LANGUAGES } from "@/types/settings";

import { isUnnamed, joinCodeRule, phoneRule, shownNameRule, smsCodeRule } from "./forms";

const fault = (rule, typed) => rule.safeParse(typed).error?.issues.map(({ message }) => message);

it.each(["012345", "012 345", " 012-345\n", "\u202a012\u00a0345\u202c"])("reads the SMS code %j", (typed) => {
  expect(smsCodeRule().parse(typed)).toBe("012345");
});

it.each(["", "12345", "1234567", "12345a"])("refuses the SMS code %j", (typed) => {
  expect(fault(smsCodeRule(), typed)).toEqual(["Enter the 6 digits from the SMS."]);
});

it.each(["ACD347", "acd347", " acd 347\n", "ACD–347", "a c d 3 4 7"])("reads the join code %j", (typed) => {
  expect(joinCodeRule().parse(typed)).toBe("ACD347");
});

it.each(LANGUAGES)("finds the join code in a whole invitation in %s", (lng) => {
  const invitation = translator.t("group.invite.message", { lng, name: "SUNDAY", code: "ACD347" });
  expect(joinCodeRule().parse(invitation)).toBe("ACD347");
});

it.each(["", "ACD34", "ACD3477", "ACD34!"])("refuses the join code %j", (typed) => {
  expect(fault(joinCodeRule(), typed)).toEqual(["Enter the 6 letters and digits of the code."]);
});

it("reads a number with no country code as one in the phone's region", () => {
  expect(phoneRule("GB").parse("07400 123456")).toBe("+447400123456");
  expect(fault(phoneRule(null), "07400 123456")).toEqual([expect.stringContaining("country code")]);
});

it("takes a name of one line and up to 40 characters", () => {
  expect(shownNameRule().parse("  Zoë 🏍 ")).toBe("Zoë 🏍");
  for (const typed of [" ", "a".repeat(41), "two\nlines"]) expect(fault(shownNameRule(), typed)).toHaveLength(1);
});

it("tells the server's stand-in name from a chosen one", () => {
  expect(["", "Rider 4821", "Rider", "Easy Rider 1969"].map(isUnnamed)).toEqual([true, true, false, false]);
});
