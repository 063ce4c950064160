import { z } from "zod";

import { translator } from "@/i18n/translator";
import { codeAnswerSchema, MAX_NAME_LENGTH, shownNameSchema, SMS_CODE_LENGTH } from "@/lib/api/account";
import { JOIN_CODE_LENGTH, joinSchema } from "@/lib/api/group";
import { toE164 } from "@/lib/phone/phone-number";

/** The rule of a form with one field. */
export type FieldRule = z.ZodType<string, string>;

/** Spaces, hyphens and the invisible marks that come along with pasted text. */
const SEPARATORS = /[\s\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069-]/g;

const withoutSeparators = (typed: string): string => typed.replace(SEPARATORS, "");

/** The server's own rule, with one message in the rider's language. */
function checkedBy(rule: z.ZodType<string>, message: string, tidy: (typed: string) => string | null): FieldRule {
  return z
    .string()
    .transform((typed) => rule.safeParse(tidy(typed)).data)
    .pipe(z.string(message));
}

export function phoneRule(region: string | null): FieldRule {
  return checkedBy(z.e164(), translator.t("backend.errors.badPhone"), (typed) => toE164(typed, region));
}

export function smsCodeRule(): FieldRule {
  const message = translator.t("account.code.invalid", { length: SMS_CODE_LENGTH });
  return checkedBy(codeAnswerSchema.shape.code, message, withoutSeparators);
}

/** Every language's invitation ends with the code, so a whole pasted invitation works too. */
export function joinCodeRule(): FieldRule {
  const message = translator.t("group.join.invalid", { length: JOIN_CODE_LENGTH });
  const invitation = new RegExp(`\\s([A-Z\\d]{${JOIN_CODE_LENGTH}})\\s*$`);
  return checkedBy(joinSchema.shape.code, message, (typed) => invitation.exec(typed)?.[1] ?? withoutSeparators(typed));
}

export function shownNameRule(): FieldRule {
  return checkedBy(shownNameSchema, translator.t("account.name.invalid", { most: MAX_NAME_LENGTH }), String);
}

/** The server calls a new account "Rider" and four digits. */
export function isUnnamed(displayName: string): boolean {
  return /^(Rider \d{4})?$/.test(displayName);
}
