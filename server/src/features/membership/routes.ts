import { respondWithJson } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { redeemInvite } from "./redemption.ts";
import { membershipSchema, redemptionSchema } from "./schemas.ts";

export const membershipRoutes = [
  defineRoute({
    operationId: "redeemInvite",
    summary: "Join a cohort with an invite code; repeating it returns the same membership",
    method: "post",
    path: "/invites/redeem",
    access: "signed-in",
    request: { body: redemptionSchema },
    response: respondWithJson(membershipSchema),
    errors: ["invite_unknown", "invite_used", "cohort_full", "already_member", "rate_limited"],
    handler: ({ session, body }, dependencies) => redeemInvite(dependencies, session.userId, body),
  }),
];
