import { type ClientMessage, clientMessageSchema, TRUSTED_AGE_MS } from "@/lib/api/socket";

import { ApiError } from "../api-error";
import { type Db, logFault } from "../database/database";
import { addClip } from "../groups/clips";
import { notMember } from "../groups/roster";
import type { Connection } from "./connection";
import type { Hub } from "./hub";
import { type PositionWriter, stopSharing } from "./positions";

export interface Live {
  db: Db;
  hub: Hub;
  positions: PositionWriter;
}

export interface Arrival {
  text: string;
  at: number;
}

function parse(text: string): ClientMessage {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError(400, "badMessage", "The message is not JSON.");
  }
  const { data, error } = clientMessageSchema.safeParse(json);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new ApiError(400, "badMessage", `${path.join(".") || "message"}: ${message}`);
}

async function act({ db, hub, positions }: Live, connection: Connection, arrival: Arrival): Promise<void> {
  const message = parse(arrival.text);
  const { userId, tokenHash } = connection.session;
  if (message.type === "ping") return connection.send({ type: "pong", now: Date.now() });

  // A seated socket's position is checked as it is written. For the rest, news from another instance may be late.
  if (message.type !== "pos" || !connection.seat.groupId) {
    if ((await hub.recheck([connection])).length === 0) return;
  }

  switch (message.type) {
    case "pos": {
      if (!connection.seat.groupId) throw notMember();
      if (connection.fenced) return;
      const ageMs = arrival.at - message.at;
      const at = ageMs >= 0 && ageMs <= TRUSTED_AGE_MS ? Math.round(message.at) : arrival.at;
      return positions.add({
        userId,
        tokenHash,
        version: connection.seat.version,
        lat: message.lat,
        lon: message.lon,
        at,
      });
    }
    case "clip":
      return void (await addClip(db, userId, connection.seat.groupId, message));
    case "stop_sharing": {
      const seat = await stopSharing(db, userId, (from) => from !== tokenHash);
      hub.seat(connection, seat);
      // What follows on this socket was sent after the stop.
      connection.lowerFence(String(seat.version));
    }
  }
}

/** Never rejects: a refusal goes back to the sender as an event. */
export async function handleMessage(live: Live, connection: Connection, arrival: Arrival): Promise<void> {
  try {
    await act(live, connection, arrival);
  } catch (error) {
    if (error instanceof ApiError) return connection.send({ type: "error", error: error.code, message: error.message });
    logFault(error);
    connection.send({ type: "error", error: "serverError", message: "The server failed to handle the message." });
  }
}
