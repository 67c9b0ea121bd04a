import { expect, it, jest } from "@jest/globals";
import { getAccount } from "../../api/account";
import { createApiClient } from "../../api/client";
import { downloadAudio } from "../../api/entries";
import { FakeApi } from "../../dev/fakeApi/FakeApi";

const BASE_URL = "http://api.warmdown.test";

function getErrorCode(fetch) {
  return getAccount(createApiClient({ baseUrl: BASE_URL, fetch })).catch((error) => error.code);
}

it("sends the token as a bearer header", async () => {
  const fetch = jest.fn(async () => new Response("{}"));

  await getAccount(createApiClient({ baseUrl: BASE_URL, fetch, token: "secret" }));

  expect(fetch.mock.calls[0][0].headers.get("Authorization")).toBe("Bearer secret");
});

it("times out after 15 seconds", async () => {
  const fakeApi = new FakeApi();
  fakeApi.setFault({ type: "delay", delayMs: 15_001 });

  const errorCode = getErrorCode(fakeApi.fetch);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorCode).toBe("timeout");
});

it("times out while the response body is stalled", async () => {
  async function fetchStalledBody({ signal }) {
    const stalledText = new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
    return { ok: true, status: 200, headers: new Headers(), text: () => stalledText };
  }

  const errorCode = getErrorCode(fetchStalledBody);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorCode).toBe("timeout");
});

it("rejects an audio download that is shorter than its Content-Length", async () => {
  const fetch = async () => new Response(new Uint8Array(10), { headers: { "Content-Length": "20" } });

  const download = downloadAudio(createApiClient({ baseUrl: BASE_URL, fetch }), "entry");

  await expect(download).rejects.toMatchObject({ code: "unreachable" });
});

it.each([
  [200, "unreachable"],
  [408, "timeout"],
  [413, "invalid_request"],
  [429, "rate_limited"],
  [502, "service_unavailable"],
])("maps an HTML page with status %i to %s", async (status, expectedCode) => {
  const errorCode = await getErrorCode(async () => new Response("<html></html>", { status }));

  expect(errorCode).toBe(expectedCode);
});
