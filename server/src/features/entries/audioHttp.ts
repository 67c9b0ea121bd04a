import express from "express";
import { z } from "zod";
import { createBodyReader, type BodyFormat } from "../../http/requestBody.ts";
import type { ResponseFormat } from "../../http/responses.ts";
import type { AudioFile } from "./audio.ts";

const MAX_AUDIO_MB = 2;

export const audioBytesSchema = z
  .instanceof(Buffer, { error: "expected audio bytes" })
  .meta({ type: "string", format: "binary" });

export const AUDIO_BODY: BodyFormat = {
  mediaType: "audio/mp4",
  errors: ["audio_too_large"],
  // The format is determined from the bytes, so the Content-Type header is not consulted.
  readBody: createBodyReader(express.raw({ type: () => true, limit: `${MAX_AUDIO_MB}mb` }), {
    code: "audio_too_large",
    message: `audio exceeds ${MAX_AUDIO_MB} MB`,
  }),
};

const audioContent = { [AUDIO_BODY.mediaType]: { schema: audioBytesSchema } };

export const AUDIO_RESPONSE: ResponseFormat<AudioFile> = {
  documentation: {
    200: { description: "The whole recording", content: audioContent },
    206: { description: "The requested byte range", content: audioContent },
    416: { description: "The range starts after the end of the recording" },
  },
  sendResult: (response, { bytes, mediaType }) => {
    const ranges = response.req.range(bytes.length, { combine: true });
    if (ranges === -1) return response.status(416).set("Content-Range", `bytes */${bytes.length}`).end();

    response.type(mediaType).set("Accept-Ranges", "bytes");

    // RFC 9110 lets a server ignore a malformed header, another unit or several ranges.
    const range = Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1 ? ranges[0] : undefined;
    if (!range) return response.send(bytes);

    return response
      .status(206)
      .set("Content-Range", `bytes ${range.start}-${range.end}/${bytes.length}`)
      .send(bytes.subarray(range.start, range.end + 1));
  },
};
