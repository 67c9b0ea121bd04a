import type { OperationRequestBodyContent, ResponseObjectMap, SuccessResponse } from "openapi-typescript-helpers";
import type { operations } from "../../api/generated/schema";
import { getSport } from "../../utils/sports";
import { FakeUser } from "./FakeUser";
import { createMembership, createNewAccount, FIXED_TIMESTAMP } from "./fixtures";
import { Refusal } from "./Refusal";

export type OperationId = keyof operations;

export type HandlerContext<Body> = {
  /** By user id, which is also the session token. */
  users: Map<string, FakeUser>;
  /** Refuses with 401 when the request has no valid token. */
  getUser: () => FakeUser;
  entryId: string;
  query: URLSearchParams;
  body: Body;
};

/** Fails to compile when the OpenAPI file gains an operation or changes a body. */
type Handlers = {
  [Id in OperationId]: (
    context: HandlerContext<OperationRequestBodyContent<operations[Id]>>,
  ) => SuccessResponse<ResponseObjectMap<operations[Id]>>;
};

export const HANDLERS: Handlers = {
  sendSignInLink: () => undefined,
  getSignInLinkPage: () => "<p>Open Warmdown to sign in.</p>",
  /** Accepts any link. The user id is the identity token, or the part of the address before the @. */
  createSession({ users, body }) {
    const userId = body.provider === "email" ? body.email.replace(/@.*/, "") : body.identityToken;
    users.set(userId, users.get(userId) ?? new FakeUser(createNewAccount(userId)));
    return { sessionToken: userId };
  },
  deleteSession: () => undefined,

  getAccount: ({ getUser }) => getUser().account,
  updateUser({ getUser, body }) {
    const { account } = getUser();
    Object.assign(account.user, body);
    return account;
  },
  deleteAccount({ users, getUser }) {
    users.delete(getUser().account.user.id);
  },

  submitApplication({ getUser, body: { displayName, ...fields } }) {
    const { account } = getUser();
    Object.assign(account.user, { displayName, level: fields.level });
    account.application = {
      ...fields,
      id: "application",
      userId: account.user.id,
      status: "pending",
      submittedAt: FIXED_TIMESTAMP,
    };
    return account.application;
  },
  redeemInvite({ getUser }) {
    const { account } = getUser();
    account.membership = createMembership(account.user.id);
    return account.membership;
  },

  /** Each poll moves every unfinished entry one stage on. */
  listEntryChanges({ getUser, query }) {
    const user = getUser();
    if (!user.isAnalysisPaused) {
      user.entries.forEach(({ id }) => user.advanceAnalysis(id));
    }
    return user.listChanges(Number(query.get("sinceRevision")));
  },
  getEntry: ({ getUser, entryId }) => getUser().getEntry(entryId),
  createEntry: ({ getUser, entryId, body }) => getUser().createEntry(entryId, body),
  deleteEntry({ getUser, entryId }) {
    getUser().deleteEntry(entryId);
  },
  uploadAudio: ({ getUser, entryId, body }) => getUser().storeAudio(entryId, body),
  downloadAudio({ getUser, entryId }) {
    const audio = getUser().audio.get(entryId);
    if (!audio) {
      throw new Refusal(404, "not_found");
    }
    return audio;
  },
  requestAnalysis({ getUser, entryId }) {
    const status = getUser().getEntry(entryId).transcript === null ? "uploaded" : "transcribed";
    return getUser().updateEntry(entryId, { status, failReason: null });
  },
  editTranscript: ({ getUser, entryId, body }) =>
    getUser().updateEntry(entryId, { ...body, transcriptEdited: true, status: "transcribed", failReason: null }),

  generateSynthesis: ({ getUser, query }) => ({
    synthesis: getUser().getSynthesis(query.get("period") === "month" ? "month" : "week"),
  }),
  listSyntheses: ({ getUser, query }) => getUser().listSyntheses(query.get("before")),

  listSports: () => ({ sports: [{ ...getSport("tennis"), category: "racket" }] }),
  getHealth: () => ({ database: "ok" }),
};
