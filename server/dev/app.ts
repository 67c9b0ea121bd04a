import cors from "cors";
import express, { type Express } from "express";
import { createApp, type AppDependencies } from "../src/app.ts";
import { emailSchema } from "../src/features/auth/schemas.ts";
import { ApiError } from "../src/http/errors.ts";
import { handleError } from "../src/http/errorHandler.ts";
import { TEST_ACCOUNTS } from "./seed/testAccounts.ts";
import type { SmtpInbox } from "./smtpInbox.ts";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const PREFLIGHT_CACHE_SEC = 600;

/** Wraps the production app with the development routes, and with CORS for the browser preview. */
export function createDevApp(dependencies: AppDependencies, inbox: SmtpInbox): Express {
  const app = express();

  // Registered before CORS, so that no web page can read sign-in links.
  app.get("/dev/mail", (request, response) => {
    const isLoopback = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? "");
    if (!isLoopback) throw new ApiError("not_found", "the inbox is served to loopback clients only");

    const address = emailSchema.safeParse(request.query.to);
    if (!address.success) throw new ApiError("invalid_request", "query.to: expected an email address");

    response.json(inbox.listMail(address.data).map(({ subject, text }) => ({ subject, text })));
  });

  app.use(cors({ exposedHeaders: ["Retry-After"], maxAge: PREFLIGHT_CACHE_SEC }));

  app.get("/dev/accounts", (_request, response) => {
    response.json(TEST_ACCOUNTS.map(({ id, name, description }) => ({ id, name, description })));
  });

  app.use(createApp(dependencies));
  app.use(handleError);

  return app;
}
