import type { ApiClient } from "./client";
import type { Application, ApplicationInput, Membership } from "./types";

export function submitApplication(api: ApiClient, application: ApplicationInput): Promise<Application> {
  return api.send((http) => http.POST("/applications", { body: application }));
}

export function redeemInvite(api: ApiClient, code: string, timezone: string): Promise<Membership> {
  return api.send((http) => http.POST("/invites/redeem", { body: { code, timezone } }));
}
