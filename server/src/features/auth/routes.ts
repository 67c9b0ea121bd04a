import { z } from "zod";
import { respondWithJson, respondWithStatus } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { LINK_PAGE_HTML, LINK_PAGE_RESPONSE } from "./linkPage.ts";
import { credentialsSchema, emailSchema } from "./schemas.ts";
import { deleteSession } from "./sessions.ts";
import { signInUser } from "./signIn.ts";
import { sendSignInLink } from "./signInLinks.ts";

export const authRoutes = [
  defineRoute({
    operationId: "sendSignInLink",
    summary: "Email a single-use sign-in link",
    method: "post",
    path: "/auth/email",
    access: "public",
    request: { body: z.object({ email: emailSchema }) },
    response: respondWithStatus(202),
    errors: ["rate_limited"],
    handler: ({ body, clientIp }, dependencies) => sendSignInLink(dependencies, body.email, clientIp),
  }),

  defineRoute({
    operationId: "getSignInLinkPage",
    summary: "Serve the page that passes a link's token to the app, without consuming it",
    method: "get",
    path: "/auth/link",
    access: "public",
    request: {},
    response: LINK_PAGE_RESPONSE,
    handler: () => LINK_PAGE_HTML,
  }),

  defineRoute({
    operationId: "createSession",
    summary: "Exchange a sign-in link's token or a provider's identity token for a session token",
    method: "post",
    path: "/auth/token",
    access: "public",
    request: { body: credentialsSchema },
    response: respondWithJson(z.object({ sessionToken: z.string() })),
    errors: [
      "sign_in_link_invalid",
      "sign_in_link_expired",
      "sign_in_link_used",
      "identity_token_invalid",
      "provider_disabled",
    ],
    handler: async ({ body }, dependencies) => ({ sessionToken: await signInUser(dependencies, body) }),
  }),

  defineRoute({
    operationId: "deleteSession",
    summary: "Sign out of the current session",
    method: "delete",
    path: "/auth/session",
    access: "signed-in",
    request: {},
    response: respondWithStatus(204),
    handler: ({ session }, { database }) => deleteSession(database, session),
  }),
];
