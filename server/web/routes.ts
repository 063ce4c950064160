import { extname } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";

/** Files whose names hold their content's hash. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const ANY_FILE = "/*";

/** Whether a browser is opening one of the app's screens, whose paths only the app knows. */
function asksForScreen({ method, headers, url, routeOptions }: FastifyRequest): boolean {
  const [path, query] = url.split("?");
  if (method !== "GET" || !headers.accept?.includes("text/html") || extname(path) !== "") return false;
  // A screen may share its path with a call, as /search does: the call is the one that has its query.
  return routeOptions.url === ANY_FILE || (!query && !!routeOptions.schema?.querystring);
}

/** Serves the exported web app on every path that no call takes. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    dotfiles: "ignore",
    cacheControl: false,
    setHeaders: (reply, path) => {
      void reply.header("cache-control", FINGERPRINTED.test(path) ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
  app.addHook("onRequest", async (request, reply) => {
    if (asksForScreen(request)) return reply.sendFile("index.html");
  });
}
