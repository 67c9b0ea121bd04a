import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

const EMAIL_PATTERN = /[^\s@/<>"']+@[^\s@/<>"']+/g;

/** Creates a JSON logger. Errors logged under the `err` key are stripped of user data. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}

/** Copies known-safe fields only, because libraries attach query parameters and mail recipients to their errors. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  return {
    type: error.constructor.name,
    message: getRedactedMessage(error),
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function getRedactedMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `query failed: ${error.query}`;
  // MySQL and JSON.parse quote the offending value.
  if ("sqlMessage" in error || error instanceof SyntaxError) return "[redacted]";

  return error.message.replace(EMAIL_PATTERN, "[email]");
}
