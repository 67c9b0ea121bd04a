import type { NextFunction, Request, Response } from "express";
import { isDatabaseUnavailable } from "../database/errors.ts";
import { ApiError } from "./errors.ts";

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError("not_found", `no route matches ${request.method} ${request.path}`);
}

/** The only place that writes an error response. An unexpected error is logged and reported as a plain 500. */
export function handleError(error: Error, _request: Request, response: Response, next: NextFunction): void {
  const apiError = convertToApiError(error);
  // The request logger adds `response.err` to the request's log line.
  if (apiError.status >= 500) response.err = error;
  if (response.headersSent) return next(apiError);

  if (apiError.retryAfterSec !== undefined) response.set("Retry-After", String(apiError.retryAfterSec));
  response.status(apiError.status).json({ code: apiError.code, message: apiError.message });
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError("invalid_request", "path contains invalid percent-encoding");
  if (isDatabaseUnavailable(error)) return new ApiError("service_unavailable", "database is unavailable");

  return new ApiError("internal_error", "internal server error");
}
