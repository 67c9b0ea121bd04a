import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { onTestFinished } from "vitest";
import { getListeningPort } from "../../src/http/server.ts";

/** Serves `handleRequest` on a loopback port until the calling test ends, and returns the origin. */
export async function startStubServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());

  return `http://127.0.0.1:${getListeningPort(server)}`;
}
