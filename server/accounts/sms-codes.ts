import { randomBytes, randomInt, scrypt } from "node:crypto";
import { and, eq, gt, sql } from "drizzle-orm";

import { SMS_CODE_LENGTH } from "@/lib/api/account";

import { ApiError } from "../api-error";
import type { Config } from "../config";
import type { Db } from "../database/database";
import { countTry, DAY_MS, forgiveTry, HOUR_MS, hourlyByAddress, MINUTE_MS } from "../database/limits";
import { smsCodes } from "../database/tables";
import { sendSms } from "./sms-gateway";

const LIFE_MIN = 10;
const TRIES = 5;

/** A slow hash, since there are only a million codes. */
function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) =>
    scrypt(code, salt, 32, { N: 2048 }, (error, hash) => (error ? reject(error) : resolve(hash.toString("hex")))),
  );
}

export async function sendCode(db: Db, config: Config, phone: string, ip: string): Promise<void> {
  const byNumber = [
    { key: `hourly codes ${phone}`, max: 5, windowMs: HOUR_MS },
    { key: `daily codes ${phone}`, max: 10, windowMs: DAY_MS },
  ];
  await countTry(db, [hourlyByAddress("codes", ip, config.SMS_CODES_PER_ADDRESS), ...byNumber]);

  const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, "0");
  const salt = randomBytes(16).toString("hex");
  const codeHash = await hashCode(code, salt);
  try {
    await sendSms(config, phone, `${code} is your Off Road GPS code. It works for ${LIFE_MIN} minutes.`);
  } catch (error) {
    // A gateway's outage must not lock the number out for a day.
    await forgiveTry(db, byNumber);
    throw error;
  }
  const fresh = { salt, codeHash, triesLeft: TRIES, expiresAt: new Date(Date.now() + LIFE_MIN * MINUTE_MS) };
  await db
    .insert(smsCodes)
    .values({ phone, ...fresh })
    .onConflictDoUpdate({ target: smsCodes.phone, set: fresh });
}

/** Uses the code up, or throws. A try is counted before it is judged, so tries made at once gain nothing. */
export async function redeemCode(db: Db, config: Config, phone: string, code: string, ip: string): Promise<void> {
  await countTry(db, [hourlyByAddress("answers", ip, TRIES * config.SMS_CODES_PER_ADDRESS)]);
  const [waiting] = await db
    .update(smsCodes)
    .set({ triesLeft: sql`${smsCodes.triesLeft} - 1` })
    .where(and(eq(smsCodes.phone, phone), gt(smsCodes.triesLeft, 0), gt(smsCodes.expiresAt, new Date())))
    .returning();
  if (!waiting) throw new ApiError(400, "codeExpired", "That code no longer works. Ask for a new one.");

  const used = await db
    .delete(smsCodes)
    .where(and(eq(smsCodes.phone, phone), eq(smsCodes.codeHash, await hashCode(code, waiting.salt))))
    .returning();
  if (used.length === 0) throw new ApiError(400, "wrongCode", "That code is wrong.");
}
