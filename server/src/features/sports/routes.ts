import { z } from "zod";
import { respondWithJson } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { SPORTS } from "./catalogue.ts";
import { serializeSport, sportSchema } from "./schemas.ts";

export const sportRoutes = [
  defineRoute({
    operationId: "listSports",
    summary: "List the sports catalogue",
    method: "get",
    path: "/sports",
    access: "public",
    request: {},
    response: respondWithJson(z.object({ sports: z.array(sportSchema) })),
    handler: () => ({ sports: SPORTS.map(serializeSport) }),
  }),
];
