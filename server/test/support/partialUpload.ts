import { once } from "node:events";
import { request } from "node:http";
import { noop } from "lodash-es";
import { SHORT_RECORDING } from "./factories.ts";

const HALF_LENGTH = Math.floor(SHORT_RECORDING.length / 2);

/** Sends the first half of a recording to a request that the server at `url` has begun to handle. */
export async function startPartialUpload(url: string, sessionToken: string, entryId: string) {
  const upload = request(`${url}/entries/${entryId}/audio`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${sessionToken}`,
      "content-length": SHORT_RECORDING.length,
      expect: "100-continue",
    },
  });
  await once(upload, "continue");
  await new Promise((resolve) => upload.write(SHORT_RECORDING.subarray(0, HALF_LENGTH), resolve));

  function abortUpload() {
    upload.on("error", noop).destroy();
  }

  /** Sends the second half and returns the response's status. */
  async function finishUpload() {
    const [response] = await once(upload.end(SHORT_RECORDING.subarray(HALF_LENGTH)), "response");

    return response.resume().statusCode;
  }

  return { abortUpload, finishUpload };
}
