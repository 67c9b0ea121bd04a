import type { PermissionResponse } from "expo";
import type { PermissionState } from "../types/permission";

export function toPermissionState({ status, granted, canAskAgain }: PermissionResponse): PermissionState {
  return granted || canAskAgain ? status : "blocked";
}

export function isPermissionRefused(state: PermissionState | null): boolean {
  return state === "denied" || state === "blocked";
}
