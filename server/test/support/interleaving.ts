import { vi } from "vitest";

/** Runs `action` to completion just before the next call of `target[methodName]`, which reproduces a race exactly. */
export function runBeforeNextCall(target: object, methodName: string, action: () => unknown) {
  const callOriginal = target[methodName].bind(target);

  vi.spyOn(target, methodName).mockImplementationOnce(async (...callArguments) => {
    await action();
    return callOriginal(...callArguments);
  });
}
