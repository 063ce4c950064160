import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, type ClientConfig, Pool } from "pg";

import { OperatorError } from "../operator-error";
import { CHANNEL, type Database, type Listener, LOCKS, MIGRATIONS } from "./database";

const TIMEOUT_MS = 10_000;
const RETRY_MS = 1000;

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(settings: ClientConfig): Promise<void> {
  const client = new Client(settings);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Can't connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [LOCKS.migration]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Listens on a connection of its own, and makes another whenever it is lost. Gives the function that stops it. */
async function keepListening(settings: ClientConfig, listener: Listener): Promise<() => Promise<void>> {
  let client: Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  const connect = async (): Promise<void> => {
    const own = new Client({ ...settings, application_name: `${CHANNEL} listener`, query_timeout: TIMEOUT_MS });
    client = own;
    own.on("error", () => void own.end());
    await own.connect();
    await own.query(`listen ${CHANNEL}`);
    own.on("notification", ({ payload = "" }) => listener.hear(payload));
    // A line that dies silently shows only when it is used.
    const probe = setInterval(() => own.query("select").catch(() => own.end()), TIMEOUT_MS);
    own.once("end", () => {
      clearInterval(probe);
      if (!stopped) console.error("Lost the database's notifications. Reconnecting.");
      retry();
    });
  };
  const retry = (): void => {
    if (stopped) return;
    timer = setTimeout(() => {
      connect().then(listener.resume, () => {
        void client.end();
        retry();
      });
    }, RETRY_MS);
  };

  await connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return client.end();
  };
}

/** A PostgreSQL server, which any number of instances may share. */
export async function openPostgres(url: string): Promise<Database> {
  const settings = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS, keepAlive: true };
  await migrateAlone(settings);
  // An instance that freezes inside a transaction must not keep its locks from the others.
  const pool = new Pool({ ...settings, idle_in_transaction_session_timeout: TIMEOUT_MS });
  // A broken connection fails its query and is replaced. With no listener, its error would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db: drizzle(pool),
    listen: async (listener) => void (stopListening = await keepListening(settings, listener)),
    // The server's autovacuum does it.
    vacuum: async () => {},
    close: async () => void (await Promise.all([stopListening?.(), pool.end()])),
  };
}
