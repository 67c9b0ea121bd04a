import type { ApiClient } from "./client";
import type { Credentials } from "./types";

export async function requestSignInLink(api: ApiClient, email: string): Promise<void> {
  await api.send((http) => http.POST("/auth/email", { body: { email } }));
}

export async function requestSessionToken(api: ApiClient, credentials: Credentials): Promise<string> {
  const { sessionToken } = await api.send((http) => http.POST("/auth/token", { body: credentials }));
  return sessionToken;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.send((http) => http.DELETE("/auth/session"));
}
