import type { ApiError } from "./types";

export type RequestErrorCode = ApiError["code"] | "timeout" | "unreachable";

const TRANSIENT_CODES: ReadonlySet<string | null> = new Set<RequestErrorCode>([
  "timeout",
  "unreachable",
  "rate_limited",
  "service_unavailable",
  "internal_error",
]);

/** A proxy in front of the API answers with a status and no error code. */
const CODES_BY_STATUS: Record<number, RequestErrorCode> = {
  401: "unauthenticated",
  408: "timeout",
  429: "rate_limited",
};

export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, options?: ErrorOptions) {
    super(`request failed with code ${code}`, options);
    this.code = code;
  }
}

export function getCodeForStatus(status: number): RequestErrorCode {
  return CODES_BY_STATUS[status] ?? (status >= 500 ? "service_unavailable" : "invalid_request");
}

/** True when the same request may succeed later. Every other code is a refusal. */
export function isTransientCode(code: string | null): boolean {
  return TRANSIENT_CODES.has(code);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}
