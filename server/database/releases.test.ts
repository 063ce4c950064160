import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { expect, test } from "vitest";

import { call, signIn } from "@test/support/group-client";
import { serveGroups, skipAhead } from "@test/support/groups-server";

import { inPackage } from "../package-root";

const kept = (name) => readFileSync(inPackage("test/fixtures/release-1", name), "utf8");
const { riders, members, clip, audio } = JSON.parse(kept("server.json"));

const server = serveGroups(async (dataDir) => {
  const pg = await PGlite.create(join(dataDir, "database"));
  await pg.exec(kept("server.sql"));
  await pg.close();
  // Back to the day of the dump, before its position and clip are due for deletion.
  skipAhead(clip.at - Date.now());
});

test("the first release's database opens whole", async () => {
  for (const rider of riders) expect((await call(server, rider, "GET /me")).body).toEqual(rider.profile);
  expect(members[0].lastLat).toBe(42.5563);
  expect((await call(server, riders[1], `GET /groups/${clip.groupId}/members`)).body).toEqual(members);
  expect((await call(server, riders[0], `GET ${clip.audioPath}`)).body.toString("base64")).toBe(audio);

  const recovered = await signIn(server, riders[2].profile.phone);
  expect(recovered.userId).toBe(riders[2].profile.userId);
  const { group } = riders[0].profile;
  expect((await call(server, recovered, "POST /groups/join", { code: group.code })).body).toEqual(group);
});
