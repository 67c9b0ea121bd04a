import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app enters `state`. */
export function useAppStateListener(state: "active" | "background", listener: () => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (nextState) => {
      if (nextState === state) {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, [state]);
}
