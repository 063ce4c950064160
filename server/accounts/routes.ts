import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { accountEditSchema, codeAnswerSchema, codeRequestSchema } from "@/lib/api/account";
import { toE164 } from "@/lib/phone/phone-number";

import { ApiError } from "../api-error";
import type { Config } from "../config";
import type { Db } from "../database/database";
import { countChange } from "../groups/roster";
import { stopSharing } from "../live/positions";
import { readProfile, renameAccount } from "./profile";
import { callerOf, openSession, requireSession, signOut } from "./sessions";
import { redeemCode, sendCode } from "./sms-codes";

function readPhone(text: string): string {
  const phone = toE164(text);
  if (!phone) throw new ApiError(400, "badPhone", "That is not a phone number. Begin with + and the country code.");
  return phone;
}

export const signInRoutes: FastifyPluginAsyncZod<{ db: Db; config: Config }> = async (app, { db, config }) => {
  app.post("/auth/sms/request", { schema: { body: codeRequestSchema } }, async ({ body, ip }, reply) => {
    await sendCode(db, config, readPhone(body.phone), ip);
    return reply.status(204).send();
  });

  app.post("/auth/sms/verify", { schema: { body: codeAnswerSchema } }, async ({ body, ip }) => {
    const phone = readPhone(body.phone);
    await redeemCode(db, config, phone, body.code, ip);
    return openSession(db, phone);
  });
};

export const accountRoutes: FastifyPluginAsyncZod<{ db: Db }> = async (app, { db }) => {
  requireSession(app, db);

  app.post("/auth/signout", async (request, reply) => {
    await signOut(db, callerOf(request), "this");
    return reply.status(204).send();
  });

  app.post("/auth/signout/others", async (request, reply) => {
    await signOut(db, callerOf(request), "others");
    return reply.status(204).send();
  });

  app.get("/me", (request) => readProfile(db, callerOf(request).userId));

  app.patch("/me", { schema: { body: accountEditSchema } }, async (request) => {
    const { userId } = callerOf(request);
    await countChange(db, userId);
    return renameAccount(db, userId, request.body.displayName);
  });

  app.delete("/me/position", async (request, reply) => {
    await stopSharing(db, callerOf(request).userId);
    return reply.status(204).send();
  });
};
