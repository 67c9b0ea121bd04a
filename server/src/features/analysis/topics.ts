export const TOPICS = [
  "sleep",
  "fatigue",
  "soreness",
  "pain",
  "illness",
  "fuelling",
  "hydration",
  "nerves",
  "focus",
  "confidence",
  "motivation",
  "frustration",
  "life_stress",
  "travel",
  "technique",
  "tactics",
  "pacing",
  "warm_up",
  "communication",
  "conditions",
  "equipment",
] as const;

export const POLARITIES = ["problem", "strength"] as const;

/** What a clause can say of a topic. Only the polarities are reported. */
export const STANCES = [...POLARITIES, "denied", "other_person", "neutral"];

export type Topic = (typeof TOPICS)[number];

export type Polarity = (typeof POLARITIES)[number];

export type TopicMention = {
  topic: Topic;
  polarity: Polarity;
  /** A verbatim substring of the transcript. */
  quote: string;
};

export type ScoredMention = TopicMention & { score: number };

export const HEALTH_TOPICS = ["pain", "illness"] as const;

export type HealthTopic = (typeof HEALTH_TOPICS)[number];

export function isHealthTopic(subject: string): boolean {
  return HEALTH_TOPICS.some((topic) => topic === subject);
}
