import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { regionInfoSchema } from "@/lib/api/region";

import type { Region } from "./region-store";

export const regionRoutes: FastifyPluginAsyncZod<{ region: Region; satellite: boolean }> = async (
  app,
  { region, satellite },
) => {
  const info = regionInfoSchema.parse({ ...region, satellite });
  app.get("/region", () => info);
};
