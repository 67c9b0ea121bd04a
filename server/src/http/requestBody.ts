import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { ApiError, type ErrorCode } from "./errors.ts";

const MAX_JSON_BODY_KB = 64;

/** How a request body is documented in OpenAPI and read into `request.body`. */
export type BodyFormat = {
  mediaType: string;
  errors: ErrorCode[];
  readBody: (request: Request, response: Response) => Promise<void>;
};

/** Wraps an Express body parser so that it rejects with an ApiError. Parser errors quote the body, so they are dropped. */
export function createBodyReader(
  parser: ReturnType<typeof express.json>,
  sizeError: { code: ErrorCode; message: string },
): BodyFormat["readBody"] {
  const parseBody = promisify(parser);

  return async (request, response) => {
    try {
      await parseBody(request, response);
    } catch (error) {
      const isTooLarge = error instanceof Error && "type" in error && error.type === "entity.too.large";
      if (isTooLarge) throw new ApiError(sizeError.code, sizeError.message);

      throw new ApiError("invalid_request", "request body is malformed or incomplete");
    }
  };
}

export const JSON_BODY: BodyFormat = {
  mediaType: "application/json",
  errors: ["body_too_large"],
  readBody: createBodyReader(express.json({ limit: `${MAX_JSON_BODY_KB}kb` }), {
    code: "body_too_large",
    message: `JSON body exceeds ${MAX_JSON_BODY_KB} KB`,
  }),
};
