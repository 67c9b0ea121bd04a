import createClient, { type Client } from "openapi-fetch";
import type { paths } from "./generated/schema";
import { getCodeForStatus, RequestError } from "./requestError";
import type { ApiError } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Fixed for the client's lifetime, so one user's queue can never send with another user's token. */
  token?: string;
  onUnauthenticated?: () => void;
};

type Result<Data> = { response: Response; data?: Data; error?: ApiError };

export type ApiClient = {
  /** Resolves to the response body, or rejects with a `RequestError`. */
  send<Data>(request: (http: Client<paths>) => Promise<Result<Data>>): Promise<Data>;
};

function isSuccess<Data>(result: Result<Data>): result is { response: Response; data: Data } {
  return result.response.ok;
}

export function createApiClient({ baseUrl, fetch, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };

  return {
    async send(request) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

      const result = await request(createClient<paths>({ baseUrl, fetch, headers, signal: controller.signal }))
        .catch((cause: unknown) => {
          throw new RequestError(controller.signal.aborted ? "timeout" : "unreachable", { cause });
        })
        .finally(() => clearTimeout(timer));

      if (isSuccess(result)) {
        return result.data;
      }

      const code = result.error?.code ?? getCodeForStatus(result.response.status);
      if (code === "unauthenticated") {
        onUnauthenticated?.();
      }
      throw new RequestError(code);
    },
  };
}
