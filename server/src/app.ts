import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import type { AudioStore } from "./adapters/audioStore/audioStore.ts";
import type { IdentityVerifiers } from "./adapters/identityVerifier/identityVerifier.ts";
import type { Mailer } from "./adapters/mailer/mailer.ts";
import type { AudioFormat } from "./audio/formats.ts";
import type { Clock } from "./clock.ts";
import type { Database } from "./database/connection.ts";
import { handleError, rejectUnknownRoute } from "./http/errorHandler.ts";
import type { RateLimiter } from "./http/rateLimiter.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { ROUTES } from "./http/routeList.ts";

export type AppDependencies = {
  database: Database;
  clock: Clock;
  logger: Logger;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  identityVerifiers: IdentityVerifiers;
  audioStore: AudioStore;
  audioFormats: AudioFormat[];
  /** Tells this process's worker, if it has one, that a job is due. */
  wakeWorker: () => void;
  /** Without a trailing slash. */
  publicUrl: string;
  /** The number of reverse proxies whose X-Forwarded-For values are trusted. */
  trustedProxyCount: number;
};

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set("trust proxy", dependencies.trustedProxyCount);
  app.disable("etag");

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } } }));
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep journal data after sign-out or account deletion.
    response.set("Cache-Control", "no-store");
    next();
  });

  for (const route of ROUTES) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) => {
      request.log.setBindings({ route: route.path });
      return route.handleRequest(request, response, dependencies);
    });
  }

  app.use(rejectUnknownRoute);
  app.use(handleError);

  return app;
}
