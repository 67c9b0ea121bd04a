import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { serializeError } from "../logger.ts";

/**
 * Logs one line per request under the id sent as X-Request-Id, without its headers, URL or body. Even the path can
 * hold a secret: a mail client that encodes the `#` of a sign-in link moves the token there.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.set("X-Request-Id", requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
