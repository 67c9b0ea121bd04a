import type { ApiClient } from "./client";
import type { Entry, EntryChanges, EntryInput } from "./types";

export function createEntry(api: ApiClient, id: string, input: EntryInput): Promise<Entry> {
  return api.send((http) => http.PUT("/entries/{id}", { params: { path: { id } }, body: input }));
}

export function uploadAudio(api: ApiClient, id: string, audio: Uint8Array): Promise<Entry> {
  return api.send((http) =>
    http.PUT("/entries/{id}/audio", {
      params: { path: { id } },
      headers: { "Content-Type": "audio/mp4" },
      body: audio,
      bodySerializer: (body) => body,
    }),
  );
}

export async function downloadAudio(api: ApiClient, id: string): Promise<Uint8Array<ArrayBuffer>> {
  const audio = await api.send(async (http) => {
    const result = await http.GET("/entries/{id}/audio", { params: { path: { id } }, parseAs: "arrayBuffer" });

    // On Android, a connection that drops during the body resolves with the bytes received so far.
    const expectedByteCount = Number(result.response.headers.get("Content-Length"));
    if (result.data && result.data.byteLength < expectedByteCount) {
      throw new Error(`received ${result.data.byteLength} of ${expectedByteCount} audio bytes`);
    }
    return result;
  });
  return new Uint8Array(audio);
}

export function requestAnalysis(api: ApiClient, id: string): Promise<Entry> {
  return api.send((http) => http.POST("/entries/{id}/analyse", { params: { path: { id } } }));
}

export function updateTranscript(api: ApiClient, id: string, transcript: string): Promise<Entry> {
  return api.send((http) => http.PATCH("/entries/{id}/transcript", { params: { path: { id } }, body: { transcript } }));
}

export async function deleteEntry(api: ApiClient, id: string): Promise<void> {
  await api.send((http) => http.DELETE("/entries/{id}", { params: { path: { id } } }));
}

export function getEntryChanges(api: ApiClient, sinceRevision: number): Promise<EntryChanges> {
  return api.send((http) => http.GET("/entries", { params: { query: { sinceRevision } } }));
}
