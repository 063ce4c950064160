import type { AddressInfo } from "node:net";

import { buildServer } from "./app";
import type { Config } from "./config";
import { OperatorError } from "./operator-error";

/** How long requests under way may take to end once the server is told to stop. */
const GRACE_MS = 5000;

function explainListenFailure(error: NodeJS.ErrnoException, { HOST, PORT }: Config): OperatorError {
  return new OperatorError(
    error.code === "EADDRINUSE"
      ? `Port ${PORT} is already in use on ${HOST}. Stop what holds it, or set PORT to another.`
      : `Can't listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`,
  );
}

/** Starts the server, prints its address, and stops it on SIGINT or SIGTERM. */
export async function serve(config: Config): Promise<void> {
  const app = await buildServer(config);
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw explainListenFailure(error as NodeJS.ErrnoException, config);
  }

  const stop = (): void => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    void app.close().then(() => process.exit(0));
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);

  const { port } = app.server.address() as AddressInfo;
  const host = config.HOST.includes(":") ? `[${config.HOST}]` : config.HOST;
  console.log(`${config.WEB_DIR ? "The app and its server are" : "The server is"} ready at http://${host}:${port}`);
}
