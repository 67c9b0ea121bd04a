import { respondWithJson, respondWithStatus } from "../../http/responses.ts";
import { defineRoute } from "../../http/route.ts";
import { downloadAudio, uploadAudio } from "./audio.ts";
import { AUDIO_BODY, AUDIO_RESPONSE, audioBytesSchema } from "./audioHttp.ts";
import { listEntryChanges } from "./changeFeed.ts";
import { createEntry } from "./creation.ts";
import { deleteEntry } from "./deletion.ts";
import { getEntry } from "./queries.ts";
import { editTranscript, requestAnalysis } from "./reanalysis.ts";
import {
  entryChangesQuerySchema,
  entryChangesSchema,
  entryInputSchema,
  entryParamsSchema,
  entrySchema,
  transcriptUpdateSchema,
} from "./schemas.ts";

export const entryRoutes = [
  defineRoute({
    operationId: "listEntryChanges",
    summary: "List the entries changed or deleted after a revision, in revision order",
    method: "get",
    path: "/entries",
    access: "member",
    request: { query: entryChangesQuerySchema },
    response: respondWithJson(entryChangesSchema),
    handler: ({ session, query }, { database }) => listEntryChanges(database, session.userId, query.sinceRevision),
  }),

  defineRoute({
    operationId: "createEntry",
    summary: "Create an entry; repeating it returns the stored entry unchanged",
    method: "put",
    path: "/entries/{id}",
    access: "member",
    request: { params: entryParamsSchema, body: entryInputSchema },
    response: respondWithJson(entrySchema),
    errors: ["not_found", "entry_deleted", "entry_limit_reached", "rate_limited"],
    handler: ({ session, params, body }, dependencies) =>
      createEntry(dependencies, { userId: session.userId, entryId: params.id }, body),
  }),

  defineRoute({
    operationId: "getEntry",
    summary: "Get an entry with its summary and insight",
    method: "get",
    path: "/entries/{id}",
    access: "member",
    request: { params: entryParamsSchema },
    response: respondWithJson(entrySchema),
    errors: ["not_found"],
    handler: ({ session, params }, { database }) => getEntry(database, { userId: session.userId, entryId: params.id }),
  }),

  defineRoute({
    operationId: "deleteEntry",
    summary: "Delete an entry and its audio; later writes to its id are refused",
    method: "delete",
    path: "/entries/{id}",
    access: "member",
    request: { params: entryParamsSchema },
    response: respondWithStatus(204),
    errors: ["not_found"],
    handler: ({ session, params }, dependencies) =>
      deleteEntry(dependencies, { userId: session.userId, entryId: params.id }),
  }),

  defineRoute({
    operationId: "uploadAudio",
    summary: "Store an entry's audio and enqueue its analysis; repeating it changes nothing",
    method: "put",
    path: "/entries/{id}/audio",
    access: "member",
    request: { params: entryParamsSchema, body: audioBytesSchema },
    bodyFormat: AUDIO_BODY,
    response: respondWithJson(entrySchema),
    errors: ["not_found", "entry_deleted", "audio_invalid", "audio_too_short", "audio_too_long"],
    handler: ({ session, params, body }, dependencies) =>
      uploadAudio(dependencies, { userId: session.userId, entryId: params.id }, body),
  }),

  defineRoute({
    operationId: "downloadAudio",
    summary: "Download an entry's audio, whole or by Range",
    method: "get",
    path: "/entries/{id}/audio",
    access: "member",
    request: { params: entryParamsSchema },
    response: AUDIO_RESPONSE,
    errors: ["not_found"],
    handler: ({ session, params }, dependencies) =>
      downloadAudio(dependencies, { userId: session.userId, entryId: params.id }),
  }),

  defineRoute({
    operationId: "requestAnalysis",
    summary: "Enqueue an entry's analysis, unless it is already pending",
    method: "post",
    path: "/entries/{id}/analyse",
    access: "member",
    request: { params: entryParamsSchema },
    response: respondWithJson(entrySchema, 202),
    errors: ["not_found", "entry_deleted", "audio_missing"],
    handler: ({ session, params }, dependencies) =>
      requestAnalysis(dependencies, { userId: session.userId, entryId: params.id }),
  }),

  defineRoute({
    operationId: "editTranscript",
    summary: "Replace an entry's transcript and analyse it again, once",
    method: "patch",
    path: "/entries/{id}/transcript",
    access: "member",
    request: { params: entryParamsSchema, body: transcriptUpdateSchema },
    response: respondWithJson(entrySchema),
    errors: ["not_found", "entry_deleted", "audio_missing"],
    handler: ({ session, params, body }, dependencies) =>
      editTranscript(dependencies, { userId: session.userId, entryId: params.id }, body.transcript),
  }),
];
