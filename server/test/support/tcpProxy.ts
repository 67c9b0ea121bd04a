import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { noop } from "lodash-es";
import { afterAll, afterEach } from "vitest";
import { getListeningPort } from "../../src/http/server.ts";

/**
 * Starts a loopback proxy with which a test cuts its own connections to the service at `targetUrl`.
 * Call it at the top level. Each test starts with the proxy online.
 */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;
  let remainingReplyCount = Infinity;

  function startOutage() {
    isOnline = false;
    for (const socket of sockets) socket.destroy();
  }

  /** Forwards `replyCount` more replies. The next is lost, although the service has acted on its request. */
  function scheduleOutage(replyCount: number) {
    remainingReplyCount = replyCount;
  }

  function endOutage() {
    isOnline = true;
    remainingReplyCount = Infinity;
  }

  function trackSocket(socket: Socket, peer: Socket) {
    sockets.add(socket);
    socket.on("error", noop).on("close", () => {
      sockets.delete(socket);
      peer.end();
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isOnline) return clientSocket.resetAndDestroy();

    const serviceSocket = connect({ host: hostname, port: Number(port || defaultPort), noDelay: true });
    trackSocket(clientSocket, serviceSocket);
    trackSocket(serviceSocket, clientSocket);

    clientSocket.pipe(serviceSocket);
    serviceSocket.on("data", (reply) => {
      if (remainingReplyCount === 0) return startOutage();

      remainingReplyCount -= 1;
      clientSocket.write(reply);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  afterEach(endOutage);
  afterAll(() => {
    startOutage();
    server.close();
  });

  const url = Object.assign(new URL(targetUrl), { host: `127.0.0.1:${getListeningPort(server)}` }).href;
  return { url, startOutage, scheduleOutage, endOutage };
}
