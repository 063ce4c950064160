// tsx scripts/dump-server-database.ts FOLDER keeps a small database as this release writes it, for later ones to open.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { pgDump } from "@electric-sql/pglite-tools/pg_dump";
import { drizzle } from "drizzle-orm/pglite";
import { migrate } from "drizzle-orm/pglite/migrator";

import { renameAccount } from "../server/accounts/profile";
import { hashToken, openSession } from "../server/accounts/sessions";
import { MIGRATIONS } from "../server/database/database";
import { addClip } from "../server/groups/clips";
import { foundGroup, joinByCode } from "../server/groups/groups";
import { membersOf } from "../server/groups/roster";
import { PositionWriter, stopSharing } from "../server/live/positions";
import { OperatorError, runCommand } from "../server/operator-error";

runCommand(async () => {
  const folder = process.argv[2];
  if (!folder) throw new OperatorError("Name the folder, such as test/fixtures/release-2.");
  const pg = await PGlite.create();
  const db = drizzle(pg);
  await migrate(db, MIGRATIONS);

  const riders = [];
  for (const [i, name] of ["Zoë", "O'Neill", "In no group"].entries()) {
    const { token, userId } = await openSession(db, `+1202555019${i}`);
    riders.push({ token, profile: await renameAccount(db, userId, name) });
  }
  const [owner, friend] = riders.map(({ profile }) => profile);
  const group = await foundGroup(db, owner.userId, "Coll d'Ordino");
  owner.group = group;
  friend.group = await joinByCode(db, friend.userId, group.code);

  const positions = new PositionWriter(db);
  const { version } = await stopSharing(db, owner.userId);
  const tokenHash = hashToken(riders[0].token);
  positions.add({ userId: owner.userId, tokenHash, version, lat: 42.5563, lon: 1.5721, at: Date.now() });
  await positions.drain();
  const audio = Buffer.from("OggS\0\xff'\\", "latin1").toString("base64");
  const clip = await addClip(db, friend.userId, group.id, { durationSec: 1.5, audio });
  const held = { riders, members: await membersOf(db, group.id), clip, audio };

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "server.json"), `${JSON.stringify(held, null, 2)}\n`);
  writeFileSync(join(folder, "server.sql"), await (await pgDump({ pg })).text());
  await pg.close();
});
