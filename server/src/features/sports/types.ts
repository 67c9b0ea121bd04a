import type { EntryType } from "../entries/types.ts";

export const SPORT_CATEGORIES = ["endurance", "team", "racket", "combat", "precision", "aesthetic", "other"] as const;

export type SportCategory = (typeof SPORT_CATEGORIES)[number];

/** Candidates for the three prompts of a recording. The app shows one from each list, in this order. */
export type PromptStages = { opening: string[]; detail: string[]; closing: string[] };

export type Skill = {
  /** Lowercase noun phrase that follows "your": "second serve", "tumble turns". */
  name: string;
  /** Lowercase words and phrases that identify the skill in a transcript: "second serves", "double fault". */
  spokenForms: string[];
  /** Process goals as lowercase imperatives of at most 70 characters: "keep the same three bounces". */
  cues: string[];
};

export type SportTerms = {
  /** The sport's name inside a sentence, alone or before a noun: "tennis", "BJJ". */
  modifier: string;
  /** Singular noun for one competition: "match", "bout", "race". */
  competition: string;
  /** Singular noun for one training: "practice", "session", "ride". */
  training: string;
  skills: Skill[];
  /** Parts of a competition that follow "in the": "third set", "final lap". */
  phases: string[];
};

export type Sport = {
  id: string;
  name: string;
  category: SportCategory;
  aliases: string[];
  terms: SportTerms;
  promptSet: Record<EntryType, PromptStages>;
};
