import fc from "fast-check";

const UNUSUAL_CHARACTERS = [
  "\ud83c",
  "\udfbe",
  "\0",
  "🎾",
  "é",
  "İ",
  "ß",
  "\u202e",
  "\n",
  " ",
  "'",
  "\\",
  "%",
  "?",
  "{",
  "$&",
];
const OBJECT_PROPERTY_NAMES = ["__proto__", "constructor", "toString"];
const LENGTH_LIMITS = [8, 60, 64, 254, 300, 4000];

/** As JSON text, because JavaScript cannot represent most of them. */
const UNUSUAL_NUMBERS = [
  "1e999",
  "-1e999",
  "1e308",
  "5e-324",
  "-0",
  "0.1",
  "2147483648",
  "9007199254740991",
  "9007199254740993",
  "9".repeat(400),
];

const unusualCharacter = fc.constantFrom(...UNUSUAL_CHARACTERS);

const lengthNearLimit = fc
  .tuple(fc.constantFrom(...LENGTH_LIMITS), fc.constantFrom(-1, 0, 1))
  .map(([limit, difference]) => limit + difference);

export const unusualText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(...UNUSUAL_CHARACTERS, ...OBJECT_PROPERTY_NAMES, " I slept badly ", ". ") }),
  fc.constantFrom(...OBJECT_PROPERTY_NAMES),
  fc.tuple(unusualCharacter, lengthNearLimit).map(([character, length]) => character.repeat(length)),
  fc.tuple(unusualCharacter, lengthNearLimit).map(([character, length]) => "a".repeat(length - 1) + character),
);

const unusualDate = fc.constantFrom(
  "0000-01-01",
  "1900-01-01",
  "1969-12-31",
  "2027-02-29",
  "2028-02-29",
  "2999-12-31",
  "9999-12-31",
);

const unusualOffset = fc.constantFrom(
  "Z",
  "z",
  "",
  "-00:00",
  "+05:45",
  "+14:00",
  "+23:59",
  "-23:59",
  "+24:00",
  "+99:99",
  "+0530",
  "+05",
);

export const unusualTimestamp = fc
  .tuple(unusualDate, fc.constantFrom("00:00", "00:00:00", "23:59:59.999999999", "23:59:60", "24:00:00"), unusualOffset)
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

export const unusualTimezone = fc.oneof(
  unusualOffset,
  fc.constantFrom("utc", "europe/london", "Etc/GMT+12", "Pacific/Kiritimati", "EST5EDT", "UTC+3", "local", "Factory"),
);

const unusualString = fc.oneof(unusualText, unusualDate, unusualTimestamp, unusualTimezone);

export const unusualJson = fc.oneof(
  { weight: 3, arbitrary: unusualString.map((text) => JSON.stringify(text)) },
  fc.constantFrom(...UNUSUAL_NUMBERS, "[".repeat(10_000) + "]".repeat(10_000)),
  fc.json(),
);

/** Percent-encoded for a path or query, including sequences that are not UTF-8. */
export const unusualUrlComponent = fc.oneof(
  unusualString.map((text) => encodeURIComponent(text.slice(0, 500).toWellFormed())),
  fc.constantFrom(...UNUSUAL_NUMBERS, "%", "%00", "%ED%A0%BC", "%FF"),
);
