import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { askCode, call, formGroup, newPhone, openSocket, signIn } from "@test/support/group-client";
import { serveGroups, skipAhead } from "@test/support/groups-server";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../database/limits";
import { sessions, smsCodes, tallies } from "../database/tables";
import { sweep } from "../groups/sweep";

const server = serveGroups();
const ask = (phone) => call(server, null, "POST /auth/sms/request", { phone });
const answer = (phone, code) => call(server, null, "POST /auth/sms/verify", { phone, code });
const atOnce = (count, job) => Promise.all(Array.from({ length: count }, job));
const other = (code) => (code === "000000" ? "000001" : "000000");

test("a code works once, even when sent several times at once, and neither it nor the token is stored", async () => {
  const phone = newPhone();
  const code = await askCode(server, phone);
  expect(Object.values((await server.database.db.select().from(smsCodes))[0])).not.toContain(code);
  const right = (await atOnce(4, () => answer(phone, code))).filter(({ status }) => status === 200);
  expect(right.map(({ body }) => Object.keys(body))).toEqual([["token", "userId"]]);
  expect(JSON.stringify(await server.database.db.select().from(sessions))).not.toContain(right[0].body.token);
});

test("a code allows five tries, however they are timed, and ten minutes", async () => {
  const phone = newPhone();
  const code = await askCode(server, phone);
  const replies = await atOnce(20, () => answer(phone, other(code)));
  expect(replies.filter(({ body }) => body.error === "wrongCode")).toHaveLength(5);
  expect((await answer(phone, code)).body.error).toBe("codeExpired");

  const late = await askCode(server, phone);
  skipAhead(10 * MINUTE_MS + 1);
  expect((await answer(phone, late)).body.error).toBe("codeExpired");
});

test("a number gets five codes an hour and ten a day, however it is written", async () => {
  const spellings = ["+44 7911 123456", "00447911123456", "+44 (0)7911 123456"];
  const sent = async () => (await atOnce(9, (_, i) => ask(spellings[i % 3]))).filter(({ status }) => status === 204);
  for (const expected of [5, 5, 0]) {
    expect(await sent()).toHaveLength(expected);
    skipAhead(HOUR_MS);
  }
  expect((await ask("7911")).body.error).toBe("badPhone");
});

test("an address has its own limit", async () => {
  await server.database.db.delete(tallies);
  server.config.SMS_CODES_PER_ADDRESS = 3;
  const replies = await atOnce(8, () => ask(newPhone()));
  expect(replies.filter(({ body }) => body.error === "tooManyTries")).toHaveLength(5);
});

test("recovery gives back the account and its group, and signing out ends one device only", async () => {
  const { group, riders } = await formGroup(server, 1);
  const again = await signIn(server, riders[0].phone);
  const [old, fresh] = [await openSocket(server, riders[0]), await openSocket(server, again)];
  expect((await call(server, riders[0], "POST /auth/signout")).status).toBe(204);
  expect(await old.closed).toBe(4401);

  const { body } = await call(server, again, "GET /me");
  expect(body).toEqual({
    userId: riders[0].userId,
    phone: again.phone,
    displayName: expect.stringMatching(/^Rider \d{4}$/),
    group,
  });
  await call(server, again, "PATCH /me", { displayName: " Zoë'); -- 🏍 " });
  await fresh.hears({ type: "member_renamed", displayName: "Zoë'); -- 🏍" });
  for (const displayName of ["", " ", "a\0b", "a\nb", "a\u2028b", "\ud800", "x".repeat(41), 7]) {
    expect((await call(server, again, "PATCH /me", { displayName })).status).toBe(400);
  }
});

test("a new phone signs out a lost one and takes its position off the map, and nobody else's", async () => {
  const { group, riders } = await formGroup(server, 2);
  const [lost, friend] = riders;
  const [losts, friends] = [await openSocket(server, lost), await openSocket(server, friend)];
  losts.move(10);
  await friends.hears({ lat: 10 });

  const fresh = await signIn(server, lost.phone);
  expect((await call(server, fresh, "POST /auth/signout/others")).status).toBe(204);
  expect(await losts.closed).toBe(4401);
  await friends.hears({ type: "member_hidden", userId: lost.userId });
  expect((await call(server, lost, "POST /auth/signout/others")).status).toBe(401);
  for (const rider of [fresh, friend]) expect((await call(server, rider, "GET /me")).body.group).toEqual(group);
});

test("a sixth device signs out the one that has gone unused the longest", async () => {
  const devices = [await signIn(server)];
  const signInAgain = async () => {
    skipAhead(3 * HOUR_MS);
    devices.push(await signIn(server, devices[0].phone));
  };
  await signInAgain();
  const seconds = await openSocket(server, devices[1]);
  while (devices.length < 5) await signInAgain();
  await call(server, devices[0], "GET /me");
  await signInAgain();
  expect(await seconds.closed).toBe(4401);
  const replies = await Promise.all(devices.map((device) => call(server, device, "GET /me")));
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 200, 200, 200, 200]);
});

test("a token ends after 270 days unused, and each call or connect starts them anew", async () => {
  const [calling, connecting, idle] = [await signIn(server), await signIn(server), await signIn(server)];
  const idles = await openSocket(server, idle);
  skipAhead(269 * DAY_MS);
  await call(server, calling, "GET /me");
  await openSocket(server, connecting);
  skipAhead(2 * DAY_MS);
  expect((await call(server, idle, "GET /me")).status).toBe(401);

  await sweep(server.database, 0);
  expect(await idles.closed).toBe(4401);
  for (const rider of [calling, connecting]) expect((await call(server, rider, "GET /me")).status).toBe(200);
  expect((await signIn(server, idle.phone)).userId).toBe(idle.userId);
});

test("the gateway gets the code, and its refusal or silence is an error that costs the number nothing", async () => {
  const texts = [];
  let status = 200;
  const gateway = createServer(async (request, response) => {
    texts.push({ ...(await json(request)), key: request.headers.authorization });
    if (status) response.writeHead(status).end();
  }).listen(0, "127.0.0.1");
  onTestFinished(() => gateway.close().closeAllConnections());
  await once(gateway, "listening");
  const SMS_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}/send`;
  Object.assign(server.config, { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: "gateway-key" });

  const phone = newPhone();
  expect((await ask(phone)).body).toHaveLength(0);
  expect(texts).toEqual([{ to: phone, text: expect.stringMatching(/^\d{6} /), key: "Bearer gateway-key" }]);
  server.config.SMS_GATEWAY_TIMEOUT_MS = 300;
  for (status of [500, 500, 401, 302, 500, 0]) {
    expect(await ask(phone)).toMatchObject({ status: 502, body: { error: "smsFailed" } });
  }
  expect((await answer(phone, texts[0].text.slice(0, 6))).status).toBe(200);
  expect(server.lines.filter((line) => line.includes(phone) || line.includes("gateway-key"))).toEqual([]);
});

test("a failed query is logged without its values, and the socket's token is not logged", async () => {
  const rider = await signIn(server);
  const phone = newPhone();
  const code = await askCode(server, phone);
  const before = server.lines.length;
  await server.database.db.execute(sql`alter table sessions rename to away`);
  await server.database.db.execute(sql`alter table sms_codes rename to gone`);
  expect((await answer(phone, code)).status).toBe(500);
  await expect(openSocket(server, rider)).rejects.toThrow("500");
  await server.database.db.execute(sql`alter table away rename to sessions`);
  await server.database.db.execute(sql`alter table gone rename to sms_codes`);

  const logged = server.lines.slice(before).join("\n");
  expect(logged).toContain('relation "sms_codes" does not exist');
  for (const secret of [phone, code, rider.token]) expect(logged).not.toContain(secret);
});
