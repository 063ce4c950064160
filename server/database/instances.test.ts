import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { eq, sql } from "drizzle-orm";
import { Client } from "pg";
import { expect, onTestFinished, test, vi } from "vitest";

import { copyEmptyDatabase } from "@test/support/database-template";
import { askCode, call, CLIP, formGroup, newPhone, openSocket, until } from "@test/support/group-client";
import { startTestServer } from "@test/support/test-server";

import { PositionWriter } from "../live/positions";
import { openPostgres } from "./postgres";
import { memberships } from "./tables";

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function start(env) {
  const server = await startTestServer(env);
  onTestFinished(() => server.stop(), 30_000);
  return server;
}

test("a second server is refused the embedded database, and a killed one's is taken over whole", async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "off-road-gps-data-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  await copyEmptyDatabase(DATA_DIR);
  const first = await start({ DATA_DIR });
  await expect(start({ DATA_DIR })).rejects.toThrow("Another server is using the database");
  const { group, riders } = await formGroup(first, 1);
  await first.stop("SIGKILL");
  expect((await call(await start({ DATA_DIR }), riders[0], "GET /me")).body.group).toEqual(group);
});

async function createDatabase() {
  const admin = new Client(TEST_DATABASE_URL);
  await admin.connect();
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await admin.query(`create database ${name}`);
  onTestFinished(() => admin.query(`drop database ${name} with (force)`).finally(() => admin.end()), 60_000);
  const DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  return { admin, name, DATABASE_URL };
}

test.runIf(TEST_DATABASE_URL)("two instances write the same riders' positions in opposite orders", async () => {
  const { admin, name, DATABASE_URL } = await createDatabase();
  // As in a large table, the rows are then reached through their index, in the order of the batch.
  for (const join of ["hashjoin", "mergejoin"]) await admin.query(`alter database ${name} set enable_${join} = off`);
  const { db, close } = await openPostgres(DATABASE_URL);
  onTestFinished(close);
  await db.execute(sql`insert into accounts (phone, display_name) select n, n from generate_series(1, 2000) n`);
  await db.execute(sql`insert into memberships (user_id) select id from accounts`);
  await db.execute(sql`analyze`);
  const seats = await db.select().from(memberships).limit(3);
  const writers = [new PositionWriter(db), new PositionWriter(db)];
  const logged = vi.spyOn(console, "error");

  // Both are held up at the middle row, and then let go.
  await db.transaction(async (tx) => {
    await tx.select().from(memberships).where(eq(memberships.userId, seats[1].userId)).for("update");
    for (const writer of writers) {
      for (const seat of seats.reverse()) writer.add({ ...seat, lat: 1, lon: 2, at: Date.now() });
    }
    const waiting = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
    await until(async () => (await admin.query(waiting, [name])).rowCount === 2);
  });
  await Promise.all(writers.map((writer) => writer.drain()));
  expect(logged.mock.calls).toEqual([]);
  expect(await db.$count(memberships, eq(memberships.lastLat, 1))).toBe(3);
});

test.runIf(TEST_DATABASE_URL)("two instances serve one group, through lost notifications and a kill", async () => {
  const { admin, name, DATABASE_URL } = await createDatabase();
  // Together, so that both find the database empty.
  const [east, west] = await Promise.all([start({ DATABASE_URL }), start({ DATABASE_URL })]);

  const phone = newPhone();
  const code = (await askCode(east, phone)) === "000000" ? "000001" : "000000";
  const tries = await Promise.all(
    Array.from({ length: 20 }, (_, i) => call(i % 2 ? east : west, null, "POST /auth/sms/verify", { phone, code })),
  );
  expect(tries.filter(({ body }) => body.error === "wrongCode")).toHaveLength(5);

  const { group, riders } = await formGroup(east, 4);
  const [owner, friend, removed, signedOut] = riders;
  const owners = await openSocket(east, owner);
  const [friends, removeds, signedOuts] = await Promise.all(riders.slice(1).map((rider) => openSocket(west, rider)));
  for (let i = 1; i <= 200; i++) owners.move(i / 100);
  friends.move(3);
  await Promise.all([friends.hears({ lat: 2 }), owners.hears({ lat: 3 })]);
  expect(friends.events).toHaveLength(200);
  await call(west, owner, "DELETE /me/position");
  await friends.hears({ type: "member_hidden", userId: owner.userId });
  owners.send({ type: "clip", ...CLIP });
  const { audioPath } = await friends.hears({ type: "clip" });
  expect((await call(west, friend, `GET ${audioPath}`)).body.toString("base64")).toBe(CLIP.audio);

  // While no new connection is allowed, the listeners stay deaf and the pools work on.
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query(
    "select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1 and application_name like '% listener'",
    [name],
  );
  expect((await call(east, owner, `DELETE /groups/${group.id}/members/${removed.userId}`)).status).toBe(204);
  expect((await call(east, signedOut, "POST /auth/signout")).status).toBe(204);
  await admin.query(`alter database ${name} allow_connections true`);
  await Promise.all([owners, friends, removeds].map((socket) => socket.hears({ type: "resync" })));
  expect(await signedOuts.closed).toBe(4401);
  owners.move(4);
  await friends.hears({ lat: 4 });
  await removeds.settle();
  expect(removeds.events.at(-1)).toEqual({ type: "resync" });

  await east.stop("SIGKILL");
  expect(await owners.closed).toBe(1006);
  const back = await openSocket(west, owner);
  back.move(5);
  friends.move(6);
  await Promise.all([friends.hears({ lat: 5 }), back.hears({ lat: 6 })]);
  const { body: members } = await call(west, owner, `GET /groups/${group.id}/members`);
  expect(members.map(({ lastLat }) => lastLat)).toEqual([5, 6, null]);
});
