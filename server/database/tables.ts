// After a change here, `npm run db:migration` writes the migration.
import { customType, doublePrecision, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
const INSTANT = { withTimezone: true } as const;

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  phone: text("phone").notNull().unique(),
  displayName: text("display_name").notNull(),
  createdAt: timestamp("created_at", INSTANT).notNull().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    createdAt: timestamp("created_at", INSTANT).notNull().defaultNow(),
    /** To within an hour. */
    usedAt: timestamp("used_at", INSTANT).notNull().defaultNow(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const smsCodes = pgTable("sms_codes", {
  phone: text("phone").primaryKey(),
  salt: text("salt").notNull(),
  codeHash: text("code_hash").notNull(),
  triesLeft: integer("tries_left").notNull(),
  expiresAt: timestamp("expires_at", INSTANT).notNull(),
});

export const tallies = pgTable("tallies", {
  key: text("key").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: timestamp("expires_at", INSTANT).notNull(),
});

export const groups = pgTable("groups", {
  id: uuid("id").primaryKey().defaultRandom(),
  name: text("name").notNull(),
  code: text("code").notNull().unique(),
  ownerId: uuid("owner_id")
    .notNull()
    .references(() => accounts.id),
  createdAt: timestamp("created_at", INSTANT).notNull().defaultNow(),
});

/** One row for each account, for life, so that nobody is in two groups. A member with a position is sharing. */
export const memberships = pgTable(
  "memberships",
  {
    userId: uuid("user_id")
      .primaryKey()
      .references(() => accounts.id, { onDelete: "cascade" }),
    groupId: uuid("group_id").references(() => groups.id),
    /** Rises at each join, leave and stop of sharing. A position sent under an older version is dropped. */
    version: integer("version").notNull().default(0),
    joinedAt: timestamp("joined_at", INSTANT),
    lastLat: doublePrecision("last_lat"),
    lastLon: doublePrecision("last_lon"),
    lastAt: timestamp("last_at", INSTANT),
    /** The token hash of the device that sent the position. */
    lastFrom: text("last_from"),
  },
  (table) => [index("memberships_by_group").on(table.groupId)],
);

export const clips = pgTable(
  "clips",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    groupId: uuid("group_id")
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    userId: uuid("user_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    durationSec: doublePrecision("duration_sec").notNull(),
    audio: bytes("audio").notNull(),
    createdAt: timestamp("created_at", INSTANT).notNull(),
  },
  (table) => [index("clips_by_group").on(table.groupId, table.createdAt)],
);
