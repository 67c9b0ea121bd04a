import type { PermissionState } from "../../types/permission";

export class FakePermission {
  permission: PermissionState = "granted";
  /** What the athlete answers when the system asks. */
  permissionAnswer: PermissionState = "granted";

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === "undetermined" || this.permission === "denied") {
      this.permission = this.permissionAnswer;
    }
    return this.permission;
  }
}
