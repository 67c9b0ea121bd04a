import { useEffect, useState } from "react";
import type { PermissionState } from "../types/permission";
import { useAppStateListener } from "./useAppStateListener";

type PermissionSource = { getPermission(): Promise<PermissionState>; requestPermission(): Promise<PermissionState> };

export type Permission = {
  /** Null until the system has answered. */
  state: PermissionState | null;
  request: () => Promise<PermissionState>;
};

/** Reads the permission again whenever the app becomes active, because the athlete can change it in Settings. */
export function usePermission(source: PermissionSource): Permission {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    void source.getPermission().then(setState);
  }, [source]);

  useAppStateListener("active", () => void source.getPermission().then(setState));

  async function requestPermission(): Promise<PermissionState> {
    const nextState = await source.requestPermission();
    setState(nextState);
    return nextState;
  }

  return { state, request: requestPermission };
}
