import openApiDocument from "../../openapi.json" with { type: "json" };
import { APPLICATION_INPUT, buildEntryInput, generateEmail, SHORT_RECORDING } from "../support/factories.ts";
import type { TestServer } from "../support/server.ts";

/** Every route of openapi.json, written like `GET /entries/{id}`. */
export const ROUTE_NAMES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

export const ENTRY_ROUTES = ROUTE_NAMES.filter((routeName) => routeName.includes("/entries/{id}"));

export function hasJsonBody(routeName: string) {
  return getOperation(routeName).requestBody?.content["application/json"] !== undefined;
}

export function hasQuery(routeName: string) {
  return getOperation(routeName).parameters?.some((parameter) => parameter.in === "query") ?? false;
}

/** Returns a body or query that passes the route's validation. */
export function buildValidInput(server: TestServer, routeName: string) {
  const inputs = {
    "POST /auth/email": { body: { email: generateEmail() } },
    "POST /auth/token": { body: { provider: "email", email: generateEmail(), token: "unknown" } },
    "PATCH /me": {
      body: {
        displayName: "Test Athlete",
        primarySport: "tennis",
        secondarySports: ["padel"],
        level: "pro",
        reminderTime: "19:30",
        timezone: "Europe/London",
        onboardingCompleted: true,
      },
    },
    "POST /applications": { body: APPLICATION_INPUT },
    "POST /invites/redeem": { body: { code: "AAAAAAAA", timezone: "UTC" } },
    "GET /entries": { query: { sinceRevision: "0" } },
    "PUT /entries/{id}": { body: buildEntryInput(server) },
    "PUT /entries/{id}/audio": { body: SHORT_RECORDING },
    "PATCH /entries/{id}/transcript": { body: { transcript: "A good day." } },
    "POST /syntheses": { query: { period: "week" } },
    "GET /syntheses": { query: { before: "2100-01-01" } },
  };

  return inputs[routeName] ?? {};
}

export function requestRoute(client, routeName: string, { id = "", query = {}, body = undefined }) {
  const { method, path } = parseRouteName(routeName);

  return client[method](path.replace("{id}", () => id))
    .type(Buffer.isBuffer(body) ? "audio/mp4" : "json")
    .query(query)
    .send(body);
}

function getOperation(routeName: string) {
  const { method, path } = parseRouteName(routeName);

  return openApiDocument.paths[path][method];
}

function parseRouteName(routeName: string) {
  const [method, path] = routeName.split(" ");

  return { method: method.toLowerCase(), path };
}
