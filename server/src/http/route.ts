import type { Request, Response } from "express";
import { z } from "zod";
import type { AppDependencies } from "../app.ts";
import type { Session } from "../features/auth/sessions.ts";
import { authenticateRequest } from "./authentication.ts";
import { ApiError, type ErrorCode } from "./errors.ts";
import { JSON_BODY, type BodyFormat } from "./requestBody.ts";
import type { ResponseFormat } from "./responses.ts";

const MAX_REPORTED_ISSUE_COUNT = 10;

type RequestSchemas = z.ZodRawShape & { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };

type Operation<Schemas extends RequestSchemas> = {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** OpenAPI syntax: `/entries/{id}`. */
  path: string;
  request: Schemas;
  /** Defaults to JSON. */
  bodyFormat?: BodyFormat;
  /** Codes that the handler throws. Those implied by `access` and `request` are documented automatically. */
  errors?: ErrorCode[];
};

type Input<Schemas extends RequestSchemas> = z.output<z.ZodObject<z.util.Writeable<Schemas>>>;

type Handler<HandlerInput, Result> = (input: HandlerInput, dependencies: AppDependencies) => Result | Promise<Result>;

type AccessAndHandler<Schemas extends RequestSchemas, Result> =
  | { access: "public"; handler: Handler<Input<Schemas> & { clientIp: string }, Result> }
  | { access: "signed-in" | "member"; handler: Handler<Input<Schemas> & { session: Session }, Result> };

type RouteDeclaration<Schemas extends RequestSchemas, Result> = Operation<Schemas> &
  AccessAndHandler<Schemas, NoInfer<Result>> & { response: ResponseFormat<Result> };

export type Route = Required<Operation<RequestSchemas>> & {
  access: "public" | "signed-in" | "member";
  response: Pick<ResponseFormat<unknown>, "documentation">;
  handleRequest: (request: Request, response: Response, dependencies: AppDependencies) => Promise<void>;
};

/**
 * Derives a route's access check, validation, handler types and OpenAPI operation from one declaration.
 * Access is checked before the body is read.
 */
export function defineRoute<Schemas extends RequestSchemas, Result>(
  declaration: RouteDeclaration<Schemas, Result>,
): Route {
  const { bodyFormat = JSON_BODY, errors = [] } = declaration;
  const inputSchema = z.object(declaration.request);

  async function readInput(request: Request, response: Response): Promise<Input<Schemas>> {
    if (declaration.request.body) await bodyFormat.readBody(request, response);

    const parsed = inputSchema.safeParse(request);
    if (!parsed.success) throw new ApiError("invalid_request", describeIssues(parsed.error));

    return parsed.data;
  }

  async function runHandler(request: Request, response: Response, dependencies: AppDependencies): Promise<Result> {
    if (declaration.access === "public") {
      const input = await readInput(request, response);
      return declaration.handler({ ...input, clientIp: request.ip ?? "unknown" }, dependencies);
    }

    const session = await authenticateRequest(dependencies, request, declaration.access);
    const input = await readInput(request, response);
    return declaration.handler({ ...input, session }, dependencies);
  }

  return {
    ...declaration,
    bodyFormat,
    errors,
    handleRequest: async (request, response, dependencies) => {
      declaration.response.sendResult(response, await runHandler(request, response, dependencies));
    },
  };
}

function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join(".")}: ${issue.message}`)
    .join("; ");
}
