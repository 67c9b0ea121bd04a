import { generateKeyPairSync } from "node:crypto";
import express from "express";
import { exportJWK, SignJWT } from "jose";
import { afterAll, beforeEach } from "vitest";
import { getListeningPort, startHttpServer, stopHttpServer } from "../../src/http/server.ts";
import { DEFAULT_NOW } from "./clock.ts";

const KEY_ID = "test-key";

export const NOW_SEC = Date.parse(DEFAULT_NOW) / 1000;

export function generateSigningKeys() {
  return generateKeyPairSync("rsa", { modulusLength: 2048 });
}

/** Serves a local key set, and Apple's token and revocation endpoints as its REST API documents them. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = generateSigningKeys();
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: "RS256" }] };
  const revocations = [];
  const failingPaths = new Set<string>();

  const app = express();
  app.use(express.urlencoded());
  app.use((request, response, next) => (failingPaths.has(request.path) ? response.sendStatus(500) : next()));
  app.get("/auth/keys", (_request, response) => response.json(keySet));
  app.post("/auth/token", (request, response) => response.json({ refresh_token: `refresh-${request.body.code}` }));
  app.post("/auth/revoke", (request, response) => {
    revocations.push(request.body);
    response.end();
  });
  const server = await startHttpServer(app, 0);

  beforeEach(() => {
    revocations.length = 0;
    failingPaths.clear();
  });
  afterAll(() => stopHttpServer(server));

  function signToken(claims: object, signingKey = privateKey) {
    return new SignJWT({ sub: "subject-1", exp: NOW_SEC + 600, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: KEY_ID })
      .sign(signingKey);
  }

  return { url: `http://127.0.0.1:${getListeningPort(server)}`, signToken, revocations, failingPaths };
}
