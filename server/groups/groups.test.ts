import { describe, expect, test } from "vitest";

import { MAX_CLIP_BYTES } from "@/lib/api/group";
import { call, CLIP, formGroup, openSocket, signIn } from "@test/support/group-client";
import { serveGroups, skipAhead } from "@test/support/groups-server";

import { HOUR_MS, MINUTE_MS } from "../database/limits";
import { tallies } from "../database/tables";
import { sweep } from "./sweep";

const server = serveGroups();
const join = (rider, code) => call(server, rider, "POST /groups/join", { code });
const members = async (rider, group) => (await call(server, rider, `GET /groups/${group.id}/members`)).body;
const groupOf = async (rider) => (await call(server, rider, "GET /me")).body.group;
const remove = (by, group, rider) => call(server, by, `DELETE /groups/${group.id}/members/${rider.userId}`);
const upload = (rider, group, clip = CLIP) => call(server, rider, `POST /groups/${group.id}/clips`, clip);
const fetchClip = (rider, clip) => call(server, rider, `GET ${clip.audioPath}`);

describe.each(["stranger", "removed member", "signed-out user"])("a %s", (who) => {
  test("gets nothing from any call or event, and changes nothing", async () => {
    const { group, riders } = await formGroup(server, who === "stranger" ? 2 : 3);
    const [owner, friend, outsider = (await formGroup(server, 1)).riders[0]] = riders;
    const { body: clip } = await upload(owner, group);
    const early = await openSocket(server, outsider);
    if (who === "removed member") await remove(owner, group, outsider);
    if (who === "signed-out user") await call(server, outsider, "POST /auth/signout");
    const [owners, friends] = [await openSocket(server, owner), await openSocket(server, friend)];
    const before = await members(owner, group);

    const signedOut = who === "signed-out user";
    const calls = [
      [`GET /groups/${group.id}/members`, 403],
      [`GET ${clip.audioPath}`, 403],
      [`POST /groups/${group.id}/clips`, 403, CLIP],
      [`DELETE /groups/${group.id}/members/${friend.userId}`, 403],
      [`DELETE /groups/${group.id}/members/${outsider.userId}`, 403],
      [`DELETE /groups/${group.id}`, 403],
      ["POST /groups/join", 404, { code: who === "stranger" ? "000000" : group.code }],
      ["GET /me", 200],
      ["PATCH /me", 200, { displayName: "Outsider" }],
      ["DELETE /me/position", 204],
    ];
    for (const [request, status, body] of calls) {
      const reply = await call(server, outsider, request, body);
      expect([request, reply.status]).toEqual([request, signedOut ? 401 : status]);
      expect(JSON.stringify(reply.body)).not.toContain(group.id);
      expect((await call(server, null, request, body)).status).toBe(401);
    }

    const sockets = [early, await openSocket(server, outsider)];
    for (const socket of sockets) {
      socket.move(10);
      socket.send({ type: "clip", ...CLIP });
      socket.send({ type: "stop_sharing" });
      await socket.settle();
    }
    expect(await members(owner, group)).toEqual(before);
    await upload(friend, group);
    await call(server, friend, "PATCH /me", { displayName: "Friend" });
    friends.move(20);
    await owners.hears({ lat: 20 });
    await remove(owner, group, friend);
    await call(server, owner, `DELETE /groups/${group.id}`);
    await owners.hears({ type: "group_closed" });

    expect(JSON.stringify(owners.events)).not.toContain(outsider.userId);
    for (const socket of sockets) {
      await socket.settle();
      for (const id of [group.id, owner.userId, friend.userId]) expect(JSON.stringify(socket.events)).not.toContain(id);
      if (signedOut) expect(await socket.closed).toBe(4401);
    }
    expect((await call(server, outsider, "POST /groups", { name: "Own" })).status).toBe(signedOut ? 401 : 200);
    expect((await call(server, outsider, "POST /auth/signout")).status).toBe(signedOut ? 401 : 204);
  });
});

test("a code has no look-alikes and ignores case, and members are listed without their numbers", async () => {
  const { group, riders } = await formGroup(server, 1);
  expect(group).toEqual({
    id: expect.any(String),
    name: "Sunday ride",
    code: expect.stringMatching(/^[^0OQ1IL2Z5S8BUV]{6}$/),
    ownerId: riders[0].userId,
  });
  const rider = await signIn(server);
  for (const code of [` ${group.code.toLowerCase()} `, group.code])
    expect((await join(rider, code)).body).toEqual(group);
  const unshared = { displayName: expect.any(String), sharing: false, lastLat: null, lastLon: null, lastAt: null };
  expect(await members(rider, group)).toEqual([riders[0], rider].map(({ userId }) => ({ userId, ...unshared })));
});

test("wrong join codes are limited by account and by address, also when sent at once", async () => {
  const { group, riders } = await formGroup(server, 1);
  const guesser = await signIn(server);
  const replies = await Promise.all(Array.from({ length: 25 }, () => join(guesser, "000000")));
  expect(replies.filter(({ status }) => status === 404)).toHaveLength(10);
  expect((await join(guesser, group.code)).status).toBe(429);

  await server.database.db.delete(tallies);
  server.config.WRONG_JOINS_PER_ADDRESS = 1;
  expect((await join(guesser, group.code)).status).toBe(200);
  expect((await join(guesser, "000000")).status).toBe(404);
  expect((await join(riders[0], "000000")).status).toBe(429);
});

test("only the owner removes or closes, the eldest member inherits, and the last one out closes", async () => {
  const { group, riders } = await formGroup(server, 4);
  const [owner, eldest, third, fourth] = riders;
  expect((await remove(eldest, group, third)).body.error).toBe("notOwner");
  expect((await call(server, eldest, `DELETE /groups/${group.id}`)).body.error).toBe("notOwner");

  const fourths = await openSocket(server, fourth);
  await remove(owner, group, fourth);
  await fourths.hears({ type: "member_left", userId: fourth.userId, removed: true });
  const { code } = await groupOf(owner);
  expect(code).not.toBe(group.code);

  const thirds = await openSocket(server, third);
  await remove(owner, group, owner);
  expect((await thirds.hears({ type: "group_changed" })).group).toEqual({ ...group, code, ownerId: eldest.userId });
  await remove(eldest, group, eldest);
  await remove(third, group, third);
  expect((await join(owner, code)).status).toBe(404);
});

test("joining another group leaves the first, unless the join fails", async () => {
  const [first, second] = [await formGroup(server, 2), await formGroup(server, 1)];
  const [stayer, mover] = first.riders;
  await join(mover, "000000");
  expect(await groupOf(mover)).toEqual(first.group);
  await join(mover, second.group.code);
  expect(await groupOf(mover)).toEqual(second.group);
  expect(await members(stayer, first.group)).toHaveLength(1);
});

test("a clip from a socket or an upload is announced and served whole, and bad ones are refused", async () => {
  const { group, riders } = await formGroup(server, 2);
  const [talker, listener] = [await openSocket(server, riders[0]), await openSocket(server, riders[1])];
  const audioOf = (bytes) => Buffer.alloc(bytes, "<html>").toString("base64");
  const refused = [{ durationSec: 30.1 }, { durationSec: 0 }, { audio: "" }, { audio: "not base64!" }];
  for (const fault of refused) expect((await upload(riders[0], group, { ...CLIP, ...fault })).status).toBe(400);
  expect((await upload(riders[0], group, { ...CLIP, audio: audioOf(MAX_CLIP_BYTES + 1) })).status).toBe(413);

  const { body: small } = await upload(riders[0], group);
  talker.send({ type: "clip", durationSec: 30, audio: audioOf(MAX_CLIP_BYTES) });
  const large = await listener.hears({ durationSec: 30 });
  expect(listener.events).toEqual([{ type: "clip", ...small }, large]);
  expect(await fetchClip(riders[1], small)).toMatchObject({
    type: "audio/mp4",
    body: Buffer.from(CLIP.audio, "base64"),
  });
  const { type, body } = await fetchClip(riders[1], large);
  expect([type, body.toString("base64") === audioOf(MAX_CLIP_BYTES)]).toEqual(["application/octet-stream", true]);

  const other = await formGroup(server, 1);
  expect((await call(server, other.riders[0], `GET /groups/${other.group.id}/clips/${small.id}`)).status).toBe(404);
});

test("positions and clips go after 24 hours", async () => {
  const { group, riders } = await formGroup(server, 2);
  const [rider, watcher] = [await openSocket(server, riders[0]), await openSocket(server, riders[1])];
  rider.move(42);
  await watcher.hears({ lat: 42 });
  const { body: clip } = await upload(riders[0], group);
  for (const [hours, status, lastLat] of [
    [23.9, 200, 42],
    [0.1, 404, null],
  ]) {
    skipAhead(hours * HOUR_MS + 1);
    await sweep(server.database, 2 ** 30);
    expect((await fetchClip(riders[1], clip)).status).toBe(status);
    expect((await members(riders[1], group))[0].lastLat).toBe(lastLat);
  }
  await watcher.hears({ type: "member_hidden", userId: riders[0].userId });
});

test("a group keeps its newest 100 clips, and the server as many as fit", async () => {
  const { group, riders } = await formGroup(server, 1);
  const sent = [];
  skipAhead(48 * HOUR_MS);
  while (sent.length < 101) {
    skipAhead(MINUTE_MS / 20);
    sent.push((await upload(riders[0], group)).body);
  }
  const statuses = (...places) => Promise.all(places.map(async (i) => (await fetchClip(riders[0], sent[i])).status));
  expect(await statuses(0, 1)).toEqual([404, 200]);
  await sweep(server.database, 2 * Buffer.byteLength(CLIP.audio, "base64"));
  expect(await statuses(98, 99, 100)).toEqual([404, 200, 200]);

  const burst = await Promise.all(Array.from({ length: 31 }, () => upload(riders[0], group)));
  expect(burst.map(({ status }) => status)).toContain(429);
});
