import type { ApiClient } from "./client";
import type { Account, UserUpdate } from "./types";

export function getAccount(api: ApiClient): Promise<Account> {
  return api.send((http) => http.GET("/me"));
}

export function updateUser(api: ApiClient, update: UserUpdate): Promise<Account> {
  return api.send((http) => http.PATCH("/me", { body: update }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.send((http) => http.DELETE("/me"));
}
