import { respondWithJson } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { submitApplication } from "./applications.ts";
import { applicationInputSchema, applicationSchema } from "./schemas.ts";

export const applicationRoutes = [
  defineRoute({
    operationId: "submitApplication",
    summary: "Apply for the beta, replacing any earlier application",
    method: "post",
    path: "/applications",
    access: "signed-in",
    request: { body: applicationInputSchema },
    response: respondWithJson(applicationSchema),
    errors: ["already_member"],
    handler: ({ session, body }, dependencies) => submitApplication(dependencies, session.userId, body),
  }),
];
