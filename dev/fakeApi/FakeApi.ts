import { match } from "path-to-regexp";
import type { ApiError } from "../../api/types";
import openApiDocument from "../../server/openapi.json";
import { FakeUser } from "./FakeUser";
import { createMemberAccount } from "./fixtures";
import { HANDLERS, type HandlerContext, type OperationId } from "./handlers";
import { Refusal } from "./Refusal";

export const MEMBER_ID = "member";

export type Fault =
  | { type: "delay"; delayMs: number }
  | { type: "offline" }
  | { type: "refusal"; status: number; code: ApiError["code"] }
  /** The request takes effect, and the connection drops before the response. */
  | { type: "lostResponse" };

const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId }]) => ({
    method: method.toUpperCase(),
    matchPath: match<{ id?: string }>(path.replace("{id}", ":id")),
    operationId,
  })),
);

function isOperationId(name: string): name is OperationId {
  return name in HANDLERS;
}

function findRoute(method: string, pathname: string): { operationId: OperationId; entryId: string } {
  for (const route of ROUTES) {
    const result = route.method === method && route.matchPath(pathname);
    if (result && isOperationId(route.operationId)) {
      return { operationId: route.operationId, entryId: result.params.id ?? "" };
    }
  }
  throw new Error(`openapi.json has no route for ${method} ${pathname}`);
}

async function readBody(request: Request): ReturnType<Request["json"]> {
  switch (request.headers.get("Content-Type")) {
    case "application/json":
      return request.json();
    case "audio/mp4":
      return new Uint8Array(await request.arrayBuffer());
    default:
      return undefined;
  }
}

function createResponse(body: unknown): Response {
  if (body === undefined) {
    return new Response(null, { status: 204 });
  }
  return new Response(body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body));
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => reject(new Error("request aborted")));
  });
}

/** A stand-in for the server that runs inside the app, behind `fetch`. */
export class FakeApi {
  readonly member = new FakeUser(createMemberAccount(MEMBER_ID));
  readonly users = new Map([[MEMBER_ID, this.member]]);
  readonly requestLog: OperationId[] = [];
  private fault: Fault | null = null;
  private faultyOperationId: OperationId | undefined;

  /** Applies `fault` to one operation, or to all when `operationId` is omitted. */
  setFault(fault: Fault | null, operationId?: OperationId): void {
    this.fault = fault;
    this.faultyOperationId = operationId;
  }

  readonly fetch = (request: Request): Promise<Response> =>
    this.handleRequest(request).catch((error: unknown) => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return new Response(JSON.stringify({ code: error.code, message: error.message }), { status: error.status });
    });

  private async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams: query } = new URL(request.url);
    const { operationId, entryId } = findRoute(request.method, pathname);
    const fault = (this.faultyOperationId ?? operationId) === operationId ? this.fault : null;
    this.requestLog.push(operationId);

    if (fault?.type === "offline") {
      throw new TypeError("simulated network failure before the request");
    }
    if (fault?.type === "refusal") {
      throw new Refusal(fault.status, fault.code);
    }
    if (fault?.type === "delay") {
      await waitUnlessAborted(fault.delayMs, request.signal);
    }

    const body = await readBody(request);
    const handleOperation: (context: HandlerContext<typeof body>) => unknown = HANDLERS[operationId];
    const result = handleOperation({ users: this.users, getUser: () => this.getUser(request), entryId, query, body });

    if (fault?.type === "lostResponse") {
      throw new TypeError("simulated network failure before the response");
    }
    return createResponse(result);
  }

  private getUser(request: Request): FakeUser {
    const user = this.users.get(request.headers.get("Authorization")?.replace("Bearer ", "") ?? "");
    if (!user) {
      throw new Refusal(401, "unauthenticated");
    }
    return user;
  }
}
