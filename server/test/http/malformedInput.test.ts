import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { apiErrorSchema } from "../../src/http/errors.ts";
import {
  createAnalysedEntry,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  createUser,
  editTranscript,
  fetchEntry,
  putEntry,
  SHORT_RECORDING,
  uploadAudio,
} from "../support/factories.ts";
import { runDueJobs, startTestServer } from "../support/server.ts";
import { unusualJson, unusualText, unusualTimestamp, unusualTimezone, unusualUrlComponent } from "./arbitraries.ts";
import { buildValidInput, ENTRY_ROUTES, hasJsonBody, hasQuery, requestRoute, ROUTE_NAMES } from "./routes.ts";

fc.configureGlobal({ seed: 1, numRuns: 100 });

const server = await startTestServer({
  analyser: createBuiltInAnalyser(),
  // A rate limit would refuse most of the generated requests before they reach their handler.
  rateLimiter: { consumePoint: vi.fn(), refundPoint: vi.fn() },
});

function assertAcceptedOrRefused(response) {
  expect(response.status).toBeLessThan(500);
  if (!response.ok) expect(response.body).toEqual(expect.schemaMatching(apiErrorSchema));
}

/** Returns the JSON text of `body` with `valueJson` as the value of `field`. Of two equal keys, the last one counts. */
function replaceField(body: object, field: string, valueJson: string) {
  return `${JSON.stringify(body).slice(0, -1)},"${field}":${valueJson}}`;
}

/** Returns a function that sends a body as a user who can reach the route's handler. */
async function createBodySender(routeName: string) {
  const member = await createMember(server);
  const entry = await createUploadedEntry(server, member);
  const { client } = routeName === "POST /applications" ? await createUser(server) : member;

  return (body: string) =>
    requestRoute(client, routeName, { id: routeName === "PUT /entries/{id}" ? randomUUID() : entry.id, body });
}

describe.each(ROUTE_NAMES.filter(hasJsonBody))("%s returns no 5xx", (routeName) => {
  const { body } = buildValidInput(server, routeName);

  it("for any value of one field", async () => {
    const sendBody = await createBodySender(routeName);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(body)), unusualJson, async (field, valueJson) => {
        assertAcceptedOrRefused(await sendBody(replaceField(body, field, valueJson)));
      }),
    );
  });

  it("for a body that is other JSON or not JSON", async () => {
    const sendBody = await createBodySender(routeName);

    await fc.assert(
      fc.asyncProperty(fc.oneof(unusualJson, unusualText), async (text) =>
        assertAcceptedOrRefused(await sendBody(text)),
      ),
      { numRuns: 30 },
    );
  });
});

it.each(ROUTE_NAMES.filter(hasQuery))("%s returns no 5xx for any query", async (routeName) => {
  const { client } = await createMember(server);
  const names = Object.keys(buildValidInput(server, routeName).query);
  const parameter = fc.tuple(fc.constantFrom(...names), unusualUrlComponent).map((pair) => pair.join("="));

  await fc.assert(
    fc.asyncProperty(fc.array(parameter, { minLength: 1, maxLength: 2 }), async (parameters) => {
      assertAcceptedOrRefused(await requestRoute(client, routeName, { query: parameters.join("&") }));
    }),
  );
});

it("returns no 5xx for any entry id", async () => {
  const { client } = await createMember(server);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...ENTRY_ROUTES), unusualUrlComponent, async (routeName, id) => {
      assertAcceptedOrRefused(await requestRoute(client, routeName, { ...buildValidInput(server, routeName), id }));
    }),
  );
});

it("returns no 5xx for any date, time and offset in recordedAt", async () => {
  const member = await createMember(server);

  await fc.assert(
    fc.asyncProperty(unusualTimestamp, async (recordedAt) => {
      const id = randomUUID();

      assertAcceptedOrRefused(await putEntry(server, member, { recordedAt }, id));
      assertAcceptedOrRefused(await uploadAudio(member, id));
    }),
  );
});

it("returns no 5xx for any time zone", async () => {
  const { client } = await createMember(server);

  await fc.assert(
    fc.asyncProperty(unusualTimezone, async (timezone) => {
      assertAcceptedOrRefused(await client.patch("/me").send({ timezone }));
    }),
  );
});

it("returns no 5xx for a recording with one corrupt byte", async () => {
  const member = await createMember(server);

  await fc.assert(
    fc.asyncProperty(fc.nat(SHORT_RECORDING.length - 1), fc.nat(255), async (offset, byte) => {
      const { id } = await createRecordedEntry(server, member);

      assertAcceptedOrRefused(await uploadAudio(member, id, Buffer.from(SHORT_RECORDING.with(offset, byte))));
    }),
    { numRuns: 20 },
  );
});

it("analyses every transcript that it accepts", async () => {
  const member = await createMember(server);
  const { id } = await createAnalysedEntry(server, member);

  await fc.assert(
    fc.asyncProperty(unusualText, async (transcript) => {
      fc.pre((await editTranscript(member, id, transcript)).ok);

      await runDueJobs(server);

      expect((await fetchEntry(member, id)).status).toBe("analysed");
    }),
    { numRuns: 50 },
  );
});
