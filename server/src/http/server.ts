import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { Server as NetServer } from "node:net";
import { describeCause, UsageError } from "../process.ts";

const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export async function startHttpServer(app: RequestListener, port: number): Promise<Server> {
  const server = createServer(app).listen(port);
  try {
    await once(server, "listening");
  } catch (cause) {
    throw new UsageError(`Cannot listen on PORT ${port}: ${describeCause(cause)}`);
  }

  return server;
}

/** Stops accepting connections and gives running requests `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function stopHttpServer(server: Server): Promise<void> {
  // `close` alone leaves a keep-alive connection open after its running request has finished.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);

  await once(server.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export function getListeningPort(server: NetServer): number {
  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("server is not listening on a TCP port");

  return address.port;
}
