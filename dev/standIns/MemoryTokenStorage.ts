import type { TokenStorage } from "../../services/tokenStorage";

export class MemoryTokenStorage implements TokenStorage {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
