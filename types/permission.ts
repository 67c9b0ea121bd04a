/** After `denied` the system can ask again. After `blocked` only the Settings app can change the permission. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";
