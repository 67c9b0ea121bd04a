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

export type Topic = (typeof TOPICS)[number];

export type Polarity = (typeof POLARITIES)[number];

export type TopicMention = {
  topic: Topic;
  polarity: Polarity;
  /** A verbatim substring of the transcript. */
  quote: string;
};
