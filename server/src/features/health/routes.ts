import { sql } from "drizzle-orm";
import { z } from "zod";
import { awaitService } from "../../http/errors.ts";
import { respondWithJson } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";

export const healthRoutes = [
  defineRoute({
    operationId: "getHealth",
    summary: "Check that the server can query its database",
    method: "get",
    path: "/health",
    access: "public",
    request: {},
    response: respondWithJson(z.object({ database: z.literal("ok") })),
    handler: async (_input, { database }) => {
      await awaitService("database", database.execute(sql`select 1`));
      return { database: "ok" as const };
    },
  }),
];
