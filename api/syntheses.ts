import type { ApiClient } from "./client";
import type { operations } from "./generated/schema";
import type { Synthesis, SynthesisPeriod } from "./types";

export type SynthesisPage = operations["listSyntheses"]["responses"][200]["content"]["application/json"];

export async function generateSynthesis(api: ApiClient, period: SynthesisPeriod): Promise<Synthesis | null> {
  const { synthesis } = await api.send((http) => http.POST("/syntheses", { params: { query: { period } } }));
  return synthesis;
}

export function listSyntheses(api: ApiClient, before: string | undefined): Promise<SynthesisPage> {
  return api.send((http) => http.GET("/syntheses", { params: { query: { before } } }));
}
