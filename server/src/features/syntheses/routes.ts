import { respondWithJson } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import {
  currentSynthesisQuerySchema,
  currentSynthesisSchema,
  synthesisPageQuerySchema,
  synthesisPageSchema,
} from "./schemas.ts";
import { getCurrentSynthesis, listSyntheses } from "./syntheses.ts";

export const synthesisRoutes = [
  defineRoute({
    operationId: "generateSynthesis",
    summary: "Generate the synthesis of the 7 or 30 days that end today; repeating it returns the stored one",
    method: "post",
    path: "/syntheses",
    access: "member",
    request: { query: currentSynthesisQuerySchema },
    response: respondWithJson(currentSynthesisSchema),
    handler: async ({ session, query }, dependencies) => ({
      synthesis: await getCurrentSynthesis(dependencies, session.userId, query.period),
    }),
  }),

  defineRoute({
    operationId: "listSyntheses",
    summary: "List today's syntheses and the finished weeks, newest first",
    method: "get",
    path: "/syntheses",
    access: "member",
    request: { query: synthesisPageQuerySchema },
    response: respondWithJson(synthesisPageSchema),
    handler: ({ session, query }, dependencies) => listSyntheses(dependencies, session.userId, query.before),
  }),
];
