const TENNIS = {
  id: "tennis",
  name: "Tennis",
  category: "racket",
  terms: {
    modifier: "tennis",
    competition: "match",
    training: "practice",
    skills: [
      { name: "serve", spokenForms: ["serve", "serves"], cues: ["reach up to the ball"] },
      { name: "second serve", spokenForms: ["second serve", "double faults"], cues: ["keep the same three bounces"] },
      { name: "backhand", spokenForms: ["backhand"], cues: ["prepare early"] },
    ],
    phases: ["first set", "tie-break"],
  },
};

const ORDINARY_METRICS = {
  sleepQuality: 3,
  sleepHours: 7.5,
  soreness: 2,
  nutrition: 3,
  mentalEnergy: 3,
  performance: 6,
};

export function createInput({ metrics = {}, ...overrides } = {}) {
  return {
    sport: TENNIS,
    type: "training",
    localDate: "2027-01-07",
    transcript: "",
    history: [],
    metrics: { ...ORDINARY_METRICS, ...metrics },
    ...overrides,
  };
}

export function createHistory(entryCount, { metrics = {}, ...overrides } = {}) {
  return Array.from({ length: entryCount }, () => ({
    localDate: "2027-01-01",
    topics: [],
    suggestions: [],
    learning: null,
    metrics: { ...ORDINARY_METRICS, ...metrics },
    ...overrides,
  }));
}

export function createAnalysis(overrides = {}) {
  return {
    summary: "A steady practice.",
    learning: "Your focus held.",
    suggestions: [
      { text: "Choose one aim for your next tennis practice.", evidence: "You rated performance 6/10" },
      { text: "Pack your tennis kit tonight.", evidence: "You rated sleep 3/5" },
    ],
    topics: [],
    model: "stub",
    ...overrides,
  };
}
