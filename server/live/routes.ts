import websocket from "@fastify/websocket";
import type { FastifyPluginAsync } from "fastify";
import type { WebSocket } from "ws";

import { MAX_CLIP_MESSAGE_BYTES } from "@/lib/api/group";
import { CLOSE_CODES } from "@/lib/api/socket";
import { createQueue } from "@/lib/async/queue";

import { findSession, type Session } from "../accounts/sessions";
import { ApiError } from "../api-error";
import type { Config } from "../config";
import { type Database, logFault } from "../database/database";
import { MINUTE_MS } from "../database/limits";
import { Connection } from "./connection";
import { Hub, RESTART_CODE } from "./hub";
import { handleMessage, type Live } from "./messages";
import { PositionWriter } from "./positions";

const HEARTBEAT_MS = 30_000;
/** A message counts once more for each of these that it holds. */
const BYTES_PER_COUNT = 32 * 1024;
const CONNECT_COUNT = 10;

/** Adds to a user's count for this minute, and says whether it is still within the limit. */
type Spend = (userId: string, count: number) => boolean;

function serveSocket(live: Live, spend: Spend, socket: WebSocket, session: Session): void {
  const connection = new Connection(socket, session);
  const afford = (count: number): boolean => {
    if (spend(session.userId, count)) return connection.open;
    socket.close(CLOSE_CODES.flooding, "flooding");
    return false;
  };
  if (!afford(CONNECT_COUNT)) return;

  live.hub.add(connection);
  const inTurn = createQueue();
  inTurn(() => live.hub.recheck([connection])).catch((error: unknown) => {
    logFault(error);
    socket.close(RESTART_CODE);
  });
  socket.on("ping", () => afford(1));
  socket.on("pong", (payload) => {
    if (afford(1)) void inTurn(async () => connection.lowerFence(payload.toString()));
  });
  socket.on("message", (data: Buffer) => {
    if (!afford(1 + Math.floor(data.length / BYTES_PER_COUNT))) return;
    const arrival = { text: data.toString(), at: Date.now() };
    void inTurn(() => handleMessage(live, connection, arrival));
  });
}

export const socketRoutes: FastifyPluginAsync<{ database: Database; config: Config }> = async (
  app,
  { database, config },
) => {
  const { db } = database;
  const live: Live = { db, hub: new Hub(db), positions: new PositionWriter(db) };
  await database.listen(live.hub);

  const spent = new Map<string, number>();
  const spend: Spend = (userId, count) => {
    const total = (spent.get(userId) ?? 0) + count;
    spent.set(userId, total);
    return total <= config.SOCKET_MESSAGES_PER_MINUTE;
  };
  const timers = [
    setInterval(() => spent.clear(), MINUTE_MS),
    setInterval(() => live.hub.connections.forEach((connection) => connection.beat()), HEARTBEAT_MS),
  ];
  app.addHook("onClose", () => {
    timers.forEach(clearInterval);
    return live.positions.drain();
  });

  // With synchronous events off, a flood on one socket takes turns with the others.
  const options = { maxPayload: MAX_CLIP_MESSAGE_BYTES, closeTimeout: 2000, allowSynchronousEvents: false };
  await app.register(websocket, {
    options,
    // ws has already begun to close, with the code that says why.
    errorHandler: () => {},
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.close(RESTART_CODE)),
  });

  app.decorateRequest("session", null);
  app.addHook("preHandler", async (request) => {
    request.setDecorator("session", await findSession(db, (request.query as { token?: unknown }).token));
  });
  app.route({
    method: "GET",
    url: "/ws",
    handler: () => {
      throw new ApiError(426, "notWebSocket", "Open a WebSocket here. A proxy must pass on the Upgrade header.");
    },
    // A bad token is told by a close code, since a browser hides the status of a refused upgrade.
    wsHandler: (socket, request) => {
      const session = request.getDecorator<Session | undefined>("session");
      if (session) serveSocket(live, spend, socket, session);
      else socket.close(CLOSE_CODES.signedOut, "signedOut");
    },
  });
};
