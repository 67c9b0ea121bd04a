import type { Response } from "express";
import type { z } from "zod";
import type { ZodOpenApiResponsesObject } from "zod-openapi";

/** How a handler's result is documented in OpenAPI and written to the HTTP response. */
export type ResponseFormat<Result> = {
  documentation: ZodOpenApiResponsesObject;
  sendResult: (response: Response, result: Result) => void;
};

export function respondWithJson<Result>(schema: z.ZodType<Result>, status = 200): ResponseFormat<Result> {
  return {
    documentation: { [status]: { description: "Success", content: { "application/json": { schema } } } },
    sendResult: (response, result) => response.status(status).json(result),
  };
}

export function respondWithStatus(status: number): ResponseFormat<void> {
  return {
    documentation: { [status]: { description: "Success" } },
    sendResult: (response) => response.status(status).end(),
  };
}
