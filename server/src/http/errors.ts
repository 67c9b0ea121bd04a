import { z } from "zod";

const errorCodeSchema = z
  .enum([
    "invalid_request",
    "unauthenticated",
    "not_a_member",
    "not_found",
    "sign_in_link_invalid",
    "sign_in_link_expired",
    "sign_in_link_used",
    "identity_token_invalid",
    "provider_disabled",
    "invite_unknown",
    "invite_used",
    "cohort_full",
    "already_member",
    "entry_deleted",
    "entry_limit_reached",
    "audio_invalid",
    "audio_too_short",
    "audio_too_long",
    "audio_too_large",
    "audio_missing",
    "body_too_large",
    "rate_limited",
    "service_unavailable",
    "internal_error",
  ])
  .meta({ id: "ErrorCode" });

export const apiErrorSchema = z.object({ code: errorCodeSchema, message: z.string() }).meta({ id: "ApiError" });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  not_a_member: 403,
  not_found: 404,
  sign_in_link_invalid: 401,
  sign_in_link_expired: 401,
  sign_in_link_used: 401,
  identity_token_invalid: 401,
  provider_disabled: 400,
  invite_unknown: 404,
  invite_used: 409,
  cohort_full: 409,
  already_member: 409,
  entry_deleted: 410,
  entry_limit_reached: 422,
  audio_invalid: 400,
  audio_too_short: 400,
  audio_too_long: 400,
  audio_too_large: 413,
  audio_missing: 409,
  body_too_large: 413,
  rate_limited: 429,
  service_unavailable: 503,
  internal_error: 500,
};

type ApiErrorOptions = ErrorOptions & { status?: number; retryAfterSec?: number };

/** An expected failure. Its `code` and `message` are sent to the client, and its `cause` is only logged. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? ERROR_STATUSES[code];
    this.retryAfterSec = options.retryAfterSec;
  }
}

/** Awaits a call to another service, and reports its failure as a 503, which clients retry. */
export async function awaitService<Result>(serviceName: string, call: PromiseLike<Result>): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    throw new ApiError("service_unavailable", `${serviceName} is unavailable`, { cause });
  }
}
