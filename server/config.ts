import { resolve } from "node:path";
import { z } from "zod";

import { OperatorError } from "./operator-error";

const PORT_FORM = "must be a whole number from 0 to 65535";

const trustProxy = z
  .string()
  .transform((text) => text.split(",").map((entry) => entry.trim()))
  .refine(
    (entries) =>
      entries.every((entry) => z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry).success),
    "must be the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8, with commas between",
  );

const COUNT_FORM = "must be a whole number from 1 to 100000000";
const count = z.coerce.number(COUNT_FORM).int(COUNT_FORM).min(1, COUNT_FORM).max(1e8, COUNT_FORM);

const ZOOM_FORM = "must be a whole number from 1 to 20";

function namesImagery(source: string): boolean {
  if (!source.includes("://")) return true;
  return (
    /^https?:\/\//i.test(source) && URL.canParse(source) && ["{z}", "{x}", "{y}"].every((part) => source.includes(part))
  );
}

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_FORM).int(PORT_FORM).min(0, PORT_FORM).max(65535, PORT_FORM).default(8080),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], "must be an IP address or a host name").default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default("data")
    .transform((path) => resolve(path)),
  /** With no slash at its end. */
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http or https address" })
    .transform((url) => url.replace(/\/+$/, ""))
    .optional(),
  TRUST_PROXY: trustProxy.optional(),
  /** The exported web app, when this server is to serve it. */
  WEB_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  SATELLITE_TILES: z
    .string()
    .refine(namesImagery, "must be an http or https address with {z}, {x} and {y}, or the path of a PMTiles file")
    .optional(),
  SATELLITE_ATTRIBUTION: z.string().optional(),
  SATELLITE_MAX_ZOOM: z.coerce.number(ZOOM_FORM).int(ZOOM_FORM).min(1, ZOOM_FORM).max(20, ZOOM_FORM).default(16),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must begin with postgres://")
    .optional(),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: "must be an http or https address" })
    .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), "must hold no user or password: use SMS_GATEWAY_TOKEN")
    .optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  SMS_GATEWAY_TIMEOUT_MS: count.default(8000),
  /** In an hour, as the next is. */
  SMS_CODES_PER_ADDRESS: count.default(30),
  WRONG_JOINS_PER_ADDRESS: count.default(60),
  SOCKET_MESSAGES_PER_MINUTE: count.default(600),
  CLIP_STORAGE_MB: count.default(1024),
});

export type Config = z.infer<typeof settingsSchema>;

/** A setting left empty counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `Bad setting ${path.join(".")}: ${message}.`);
  throw new OperatorError([...new Set(faults)].join("\n"));
}
