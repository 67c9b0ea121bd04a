import type { ApiError } from "../../api/types";

export class Refusal extends Error {
  readonly status: number;
  readonly code: ApiError["code"];

  constructor(status: number, code: ApiError["code"]) {
    super(`fake API refused with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}
