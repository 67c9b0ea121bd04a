import type { Request } from "express";
import type { AppDependencies } from "../app.ts";
import { resumeSession, type Session } from "../features/auth/sessions.ts";
import { ApiError } from "./errors.ts";

export async function authenticateRequest(
  { database, clock }: AppDependencies,
  request: Request,
  access: "signed-in" | "member",
): Promise<Session> {
  const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError("unauthenticated", "Authorization header has no bearer token");

  const session = await resumeSession(database, token, clock.getNow());
  if (!session) throw new ApiError("unauthenticated", "session token is unknown or expired");
  if (access === "member" && !session.isMember) throw new ApiError("not_a_member", "user has not redeemed an invite");

  return session;
}
