/** A mistake in the settings or command-line arguments. It is printed without a stack trace. */
export class UsageError extends Error {
  override readonly name = "UsageError";
}

/** Runs an entry point, and exits with status 1 when it rejects. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  }
}

/** The listeners stay, because npm forwards a terminal's SIGINT, which then arrives twice. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Returns a one-line reason. A refused connection to a host with several addresses has only nested messages. */
export function describeCause(cause: unknown): string {
  if (cause instanceof AggregateError) return describeCause(cause.errors[0]);
  if (!(cause instanceof Error)) return String(cause);

  return cause.message || String("code" in cause ? cause.code : cause.name);
}
