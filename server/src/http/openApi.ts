import { groupBy, isEmpty, mapValues, uniq } from "lodash-es";
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiResponsesObject } from "zod-openapi";
import { apiErrorSchema, ERROR_STATUSES, type ErrorCode } from "./errors.ts";
import type { Route } from "./route.ts";

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Warmdown API", version: "1.0.0" },
    components: {
      securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } },
    },
    paths: mapValues(groupBy(routes, "path"), (pathRoutes) =>
      Object.fromEntries(pathRoutes.map((route) => [route.method, describeOperation(route)])),
    ),
  });
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body } = route.request;

  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === "public" ? [] : [{ sessionToken: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: { [route.bodyFormat.mediaType]: { schema: body } } },
    responses: { ...route.response.documentation, ...describeErrors(listErrorCodes(route)) },
  };
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...route.errors, "service_unavailable", "internal_error"];
  if (!isEmpty(route.request)) codes.push("invalid_request");
  if (route.request.body) codes.push(...route.bodyFormat.errors);
  if (route.access !== "public") codes.push("unauthenticated");
  if (route.access === "member") codes.push("not_a_member");

  return uniq(codes);
}

function describeErrors(codes: ErrorCode[]): ZodOpenApiResponsesObject {
  const codesByStatus = groupBy(codes, (code) => ERROR_STATUSES[code]);

  return mapValues(codesByStatus, (statusCodes) => ({
    description: statusCodes.join(", "),
    content: { "application/json": { schema: apiErrorSchema } },
  }));
}
