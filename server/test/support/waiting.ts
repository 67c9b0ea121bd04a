import { vi } from "vitest";

/** Reached only by a failing test. It is below the test timeout, so the failure points at the condition. */
const WAIT_TIMEOUT_MS = 150_000;

/** Polls `getValue` and returns its first truthy result. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: WAIT_TIMEOUT_MS });
}
