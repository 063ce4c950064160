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
});

export type Config = z.infer<typeof settingsSchema>;

/** A setting left empty counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `Bad setting ${path.join(".")}: ${message}.`);
  throw new OperatorError([...new Set(faults)].join("\n"));
}
