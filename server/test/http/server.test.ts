import { once } from "node:events";
import { noop } from "lodash-es";
import { expect, it, onTestFinished } from "vitest";
import { getListeningPort, startHttpServer, stopHttpServer } from "../../src/http/server.ts";

it("finishes a running request before it stops", async () => {
  const server = await startHttpServer(noop, 0);
  const pendingResponse = fetch(`http://127.0.0.1:${getListeningPort(server)}`);
  const [, serverResponse] = await once(server, "request");

  const stopping = stopHttpServer(server);
  serverResponse.end("finished");
  await stopping;

  expect(await (await pendingResponse).text()).toBe("finished");
});

it("names PORT when the port is in use", async () => {
  const server = await startHttpServer(noop, 0);
  onTestFinished(() => stopHttpServer(server));

  await expect(startHttpServer(noop, getListeningPort(server))).rejects.toThrow("Cannot listen on PORT");
});
