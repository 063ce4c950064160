import { z } from "zod";

export const SMS_CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 40;

/** One line of text that others will read. */
export const shownNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}\p{Zl}\p{Zp}]*$/u, "must be one line of text");

/** With its country code. The server reads it into E.164. */
const phone = z.string().max(40);

export const codeRequestSchema = z.object({ phone });

export const codeAnswerSchema = z.object({
  phone,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SMS_CODE_LENGTH}}$`), `must be ${SMS_CODE_LENGTH} digits`),
});

export const accountEditSchema = z.object({ displayName: shownNameSchema });

/** The reply to a right code. */
export interface Credentials {
  token: string;
  userId: string;
}
