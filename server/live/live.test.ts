import { once } from "node:events";
import * as fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket, WebSocketServer } from "ws";

import { MAX_CLIP_MESSAGE_BYTES } from "@/lib/api/group";
import { serverEventSchema } from "@/lib/api/socket";
import { call, CLIP, formGroup, openSocket, signIn, until } from "@test/support/group-client";
import { serveGroups, skipAhead } from "@test/support/groups-server";

import { Connection } from "./connection";

const server = serveGroups();

/** A group of three, each with a socket. */
async function ride(firstOptions?) {
  const { group, riders } = await formGroup(server, 3);
  const [a, b, c] = await Promise.all(riders.map((rider, i) => openSocket(server, rider, i ? {} : firstOptions)));
  const first = async () => (await call(server, riders[1], `GET /groups/${group.id}/members`)).body[0];
  /** Positions are delivered in order, so once this one has come, no earlier one is on its way. */
  const flush = async () => {
    const lat = Math.random();
    c.move(lat);
    await b.hears({ lat });
  };
  const heardOfFirst = () =>
    b.events.filter(({ userId }) => userId === riders[0].userId).map(({ lat, type }) => lat ?? type);
  return { group, riders, a, b, c, first, flush, heardOfFirst };
}

test("a position turns sharing on, and a burst larger than one notification arrives whole and in order", async () => {
  const { riders, a, b, first, heardOfFirst } = await ride();
  const at = Date.now() - 1000;
  const lats = Array.from({ length: 300 }, (_, i) => i / 7);
  lats.forEach((lat) => a.move(lat, at));
  expect(await b.hears({ lat: lats[299] })).toEqual({
    type: "member_pos",
    userId: riders[0].userId,
    lat: lats[299],
    lon: 1.5,
    at,
  });
  expect(heardOfFirst()).toEqual(lats);
  expect(await first()).toMatchObject({ sharing: true, lastLat: lats[299], lastLon: 1.5, lastAt: at });
  expect(a.events).toEqual([]);
});

test("a wrong clock makes a marker neither stale nor immortal", async () => {
  const { a, b } = await ride();
  skipAhead(0);
  const now = Date.now();
  const times = [
    [0, now],
    [now - 3_600_000, now],
    [now + 3_600_000, now],
    [1e300, now],
    [new Date(now - 5000).toISOString(), now - 5000],
  ];
  for (const [lat, [sent, kept]] of times.entries()) {
    a.move(lat, sent);
    expect((await b.hears({ lat })).at).toBe(kept);
  }
});

test("stop_sharing erases the position, and only a later one shares again", async () => {
  const { a, b, first, flush, heardOfFirst } = await ride();
  a.move(1);
  await b.hears({ lat: 1 });
  a.move(2);
  a.send({ type: "stop_sharing" });
  await a.settle();
  await flush();
  expect(heardOfFirst().at(-1)).toBe("member_hidden");
  expect(await first()).toMatchObject({ sharing: false, lastLat: null });
  a.send({ type: "stop_sharing" });
  a.move(3);
  await b.hears({ lat: 3 });
});

test("a position still on the line does not undo a stop by call, or follow its sender into another group", async () => {
  const { riders, a, b, first, flush, heardOfFirst } = await ride({ autoPong: false });
  const fences = [];
  a.socket.on("ping", (payload) => payload.length && fences.push(payload));
  a.move(1);
  await b.hears({ lat: 1 });
  await call(server, riders[0], "DELETE /me/position");
  await until(() => fences[0]);
  a.move(2);
  await a.settle();
  await flush();
  expect(await first()).toMatchObject({ sharing: false, lastLat: null });
  a.socket.pong(fences[0]);
  a.move(3);
  await b.hears({ lat: 3 });
  expect(heardOfFirst()).toEqual([1, "member_hidden", 3]);

  const next = await formGroup(server, 1);
  const host = await openSocket(server, next.riders[0]);
  await call(server, riders[0], "POST /groups/join", { code: next.group.code });
  await until(() => fences[1]);
  a.move(4);
  a.socket.pong(fences[1]);
  a.move(5);
  await host.hears({ lat: 5 });
  expect(host.events.map(({ lat, type }) => lat ?? type)).toEqual(["member_joined", 5]);
});

test("signing out erases the position", async () => {
  const { riders, a, b, first } = await ride();
  a.move(1);
  await b.hears({ lat: 1 });
  await call(server, riders[0], "POST /auth/signout");
  await b.hears({ type: "member_hidden" });
  expect((await first()).lastLat).toBeNull();
});

test.each(["stops sharing", "signs out", "signs out the others"])(
  "a position outlives another device of its rider that %s",
  async (how) => {
    const { riders, a, b, first, flush, heardOfFirst } = await ride();
    const tablet = await signIn(server, riders[0].phone);
    const tablets = await openSocket(server, tablet);
    a.move(1);
    await b.hears({ lat: 1 });
    if (how === "stops sharing") tablets.send({ type: "stop_sharing" });
    if (how === "signs out") await call(server, tablet, "POST /auth/signout");
    if (how === "signs out the others") await call(server, riders[0], "POST /auth/signout/others");
    await tablets.settle();
    await flush();
    expect([heardOfFirst(), (await first()).lastLat]).toEqual([[1], 1]);

    await call(server, riders[0], "POST /auth/signout");
    await b.hears({ type: "member_hidden" });
  },
);

test("a socket that is open starts to work when its user creates or joins a group", async () => {
  const riders = [await signIn(server), await signIn(server)];
  const [a, b] = [await openSocket(server, riders[0]), await openSocket(server, riders[1])];
  a.move(1);
  await a.hears({ error: "notMember" });
  const { body } = await call(server, riders[0], "POST /groups", { name: "Late" });
  await call(server, riders[1], "POST /groups/join", { code: body.code });
  a.move(2);
  b.move(3);
  expect((await a.hears({ lat: 3 })).userId).toBe(riders[1].userId);
  expect((await b.hears({ lat: 2 })).userId).toBe(riders[0].userId);
});

test("an oversize message, a flood and too many sockets cost only their sender", async () => {
  const { riders, a, flush } = await ride();
  a.socket.send("x".repeat(MAX_CLIP_MESSAGE_BYTES + 1));
  expect(await a.closed).toBe(1009);
  const sockets = [];
  while (sockets.length < 6) sockets.push(await openSocket(server, riders[0]));
  expect(await sockets[0].closed).toBe(4409);
  for (let i = 0; i < 2000; i++) sockets[1].move(5);
  expect(await sockets[1].closed).toBe(4429);
  await flush();
});

test("a client that stops reading is dropped, as is one that misses a heartbeat", async () => {
  const host = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => host.close());
  await once(host, "listening");
  const connect = async () => {
    const client = new WebSocket(`ws://127.0.0.1:${host.address().port}`);
    onTestFinished(() => client.terminate());
    const [[socket]] = await Promise.all([once(host, "connection"), once(client, "open")]);
    return { client, connection: new Connection(socket, { userId: "", tokenHash: "" }) };
  };
  const slow = await connect();
  slow.client.pause();
  for (let kb = 0; kb < 100_000 && slow.connection.open; kb++) slow.connection.sendJson("x".repeat(1024));
  expect(slow.connection.open).toBe(false);

  const { client, connection } = await connect();
  connection.beat();
  await once(connection.socket, "pong");
  client.pause();
  connection.beat();
  expect(connection.open).toBe(true);
  connection.beat();
  expect(connection.open).toBe(false);
});

test("10,000 mutated messages cause no crash, hang or malformed event", async () => {
  server.config.SOCKET_MESSAGES_PER_MINUTE = 1e6;
  const { a, b, flush } = await ride();
  const sound = fc.constantFrom(
    { type: "pos", lat: 42.5, lon: 1.5, at: 1.8e12 },
    { type: "clip", ...CLIP },
    { type: "stop_sharing" },
  );
  const field = fc.constantFrom("type", "lat", "lon", "at", "durationSec", "audio", "userId", "__proto__");
  const splice = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom("e999", "e-323", "-", "\\u0000", "[".repeat(5000)),
  );
  const mutated = fc.oneof(
    fc
      .tuple(sound, field, fc.oneof(fc.jsonValue(), fc.double()))
      .map(([message, key, value]) => JSON.stringify({ ...message, [key]: value })),
    fc.tuple(sound, fc.nat(60), fc.nat(4), splice).map(([message, at, cut, added]) => {
      const bytes = Buffer.from(JSON.stringify(message));
      return Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + cut)]);
    }),
  );
  const before = server.lines.length;
  for (const [i, message] of fc.sample(mutated, { seed: 6, numRuns: 10_000 }).entries()) {
    a.socket.send(message);
    if (i % 200 === 199) await a.settle();
  }
  await flush();
  expect(a.socket.readyState).toBe(WebSocket.OPEN);
  expect(a.events.filter(({ error }) => error === "badMessage").length).toBeGreaterThan(3000);
  expect([...a.events, ...b.events].filter((event) => !serverEventSchema.safeParse(event).success)).toEqual([]);
  expect(server.lines.slice(before)).toEqual([]);
});
