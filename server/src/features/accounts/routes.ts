import { respondWithJson, respondWithStatus } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { getAccount, updateUser } from "./accounts.ts";
import { deleteAccount } from "./deletion.ts";
import { accountSchema, userUpdateSchema } from "./schemas.ts";

export const accountRoutes = [
  defineRoute({
    operationId: "getAccount",
    summary: "Get the user with their application, membership and progress",
    method: "get",
    path: "/me",
    access: "signed-in",
    request: {},
    response: respondWithJson(accountSchema),
    handler: ({ session }, dependencies) => getAccount(dependencies, session.userId),
  }),

  defineRoute({
    operationId: "updateUser",
    summary: "Update the given profile fields",
    method: "patch",
    path: "/me",
    access: "signed-in",
    request: { body: userUpdateSchema },
    response: respondWithJson(accountSchema),
    handler: async ({ session, body }, dependencies) => {
      await updateUser(dependencies.database, session.userId, body);
      return getAccount(dependencies, session.userId);
    },
  }),

  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account with all its data and audio",
    method: "delete",
    path: "/me",
    access: "signed-in",
    request: {},
    response: respondWithStatus(204),
    handler: ({ session }, dependencies) => deleteAccount(dependencies, session.userId),
  }),
];
