import { once } from "node:events";
import { noop } from "lodash-es";
import { expect, it, onTestFinished, vi } from "vitest";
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

it("closes a request that is still running at the shutdown timeout", async () => {
  const server = await startHttpServer(noop, 0);
  const outcome = Promise.allSettled([fetch(`http://127.0.0.1:${getListeningPort(server)}`)]);
  await once(server, "request");

  vi.useFakeTimers({ toFake: ["setTimeout"] });
  const stopping = stopHttpServer(server);
  vi.runOnlyPendingTimers();
  vi.useRealTimers();
  await stopping;

  expect(await outcome).toMatchObject([{ status: "rejected" }]);
});

it("names PORT when the port is in use", async () => {
  const server = await startHttpServer(noop, 0);
  onTestFinished(() => stopHttpServer(server));

  await expect(startHttpServer(noop, getListeningPort(server))).rejects.toThrow("Cannot listen on PORT");
});
