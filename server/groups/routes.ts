import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { joinSchema, MAX_CLIP_MESSAGE_BYTES, newClipSchema, newGroupSchema } from "@/lib/api/group";

import { callerOf, requireSession } from "../accounts/sessions";
import type { Config } from "../config";
import type { Db } from "../database/database";
import { countTry, forgiveTry, HOUR_MS, hourlyByAddress } from "../database/limits";
import { addClip, mediaTypeOf, readClipAudio } from "./clips";
import { closeGroup, foundGroup, joinByCode, removeMember } from "./groups";
import { countChange, membersOf, requireMember } from "./roster";

const WRONG_JOINS_PER_HOUR = 10;

const id = z.guid().toLowerCase();
const params = z.object({ id });

export const groupRoutes: FastifyPluginAsyncZod<{ db: Db; config: Config }> = async (app, { db, config }) => {
  requireSession(app, db);

  app.post("/groups", { schema: { body: newGroupSchema } }, async (request) => {
    const { userId } = callerOf(request);
    await countChange(db, userId);
    return foundGroup(db, userId, request.body.name);
  });

  app.post("/groups/join", { schema: { body: joinSchema } }, async (request) => {
    const { userId } = callerOf(request);
    const guesses = [
      { key: `joins ${userId}`, max: WRONG_JOINS_PER_HOUR, windowMs: HOUR_MS },
      hourlyByAddress("joins", request.ip, config.WRONG_JOINS_PER_ADDRESS),
    ];
    await countChange(db, userId);
    // Counted first and forgiven if right, so that guesses made at once gain nothing.
    await countTry(db, guesses);
    const group = await joinByCode(db, userId, request.body.code);
    await forgiveTry(db, guesses);
    return group;
  });

  app.get("/groups/:id/members", { schema: { params } }, async (request) => {
    await requireMember(db, callerOf(request).userId, request.params.id);
    return membersOf(db, request.params.id);
  });

  app.delete(
    "/groups/:id/members/:userId",
    { schema: { params: params.extend({ userId: id }) } },
    async (request, reply) => {
      await removeMember(db, callerOf(request).userId, request.params.id, request.params.userId);
      return reply.status(204).send();
    },
  );

  app.delete("/groups/:id", { schema: { params } }, async (request, reply) => {
    await closeGroup(db, callerOf(request).userId, request.params.id);
    return reply.status(204).send();
  });

  app.post(
    "/groups/:id/clips",
    { bodyLimit: MAX_CLIP_MESSAGE_BYTES, schema: { params, body: newClipSchema } },
    (request) => addClip(db, callerOf(request).userId, request.params.id, request.body),
  );

  app.get(
    "/groups/:id/clips/:clipId",
    { schema: { params: params.extend({ clipId: id }) } },
    async (request, reply) => {
      await requireMember(db, callerOf(request).userId, request.params.id);
      const audio = await readClipAudio(db, request.params.id, request.params.clipId);
      return reply.type(mediaTypeOf(audio)).header("x-content-type-options", "nosniff").send(audio);
    },
  );
};
