import { useRef, useState } from "react";
import { getErrorMessage, type ErrorMessage } from "../constants/errorMessages";

export type AsyncAction<Arguments extends unknown[] = []> = {
  /** Ignored while a run is in progress, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isBusy: boolean;
  error: ErrorMessage | null;
  clearError: () => void;
};

/** Tracks the busy and error states of an action that the athlete starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
  deviceError?: ErrorMessage,
): AsyncAction<Arguments> {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ErrorMessage | null>(null);
  const isRunningRef = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) {
      return;
    }

    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);

    action(...args)
      .catch((cause: unknown) => setError(getErrorMessage(cause, deviceError)))
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { run: runAction, isBusy, error, clearError: () => setError(null) };
}
