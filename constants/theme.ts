import type { TextStyle } from "react-native";

export const colors = {
  background: "#000000",
  card: "#0E0E10",
  raised: "#1A1A1D",
  divider: "#232326",
  outline: "#38383C",
  backdrop: "rgba(0, 0, 0, 0.72)",

  textPrimary: "#F5F3EE",
  textSecondary: "#A8A59D",
  textTertiary: "#8C8982",

  accent: "#D4AF37",
  accentSurface: "#232016",
  accentBorder: "rgba(212, 175, 55, 0.45)",
  accentHighlight: "rgba(212, 175, 55, 0.22)",
  cardBorder: "rgba(212, 175, 55, 0.15)",

  space: "#8DB4E8",
  spaceSurface: "#121923",
  spaceCard: "rgba(141, 180, 232, 0.06)",
  spaceCardBorder: "rgba(141, 180, 232, 0.18)",
  spaceBorder: "rgba(141, 180, 232, 0.35)",

  success: "#86D6B0",

  danger: "#F08C7A",
  dangerSurface: "#211211",
  dangerBorder: "rgba(240, 140, 122, 0.4)",
} as const;

export type ColorName = keyof typeof colors;

/** The foreground, fill and border that belong together on a button, notice or icon badge. */
export const tones = {
  accent: { color: "accent", surface: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder } },
  neutral: { color: "textPrimary", surface: { backgroundColor: colors.card, borderColor: colors.outline } },
  space: { color: "space", surface: { backgroundColor: colors.spaceSurface, borderColor: colors.spaceBorder } },
  danger: { color: "danger", surface: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder } },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 14, sheet: 20, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

/** The font scale limit of text that does not scroll or cannot wrap, such as headers and tabs. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  serif: "Newsreader_400Regular",
  serifItalic: "Newsreader_400Regular_Italic",
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subtitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  numeral: { fontFamily: fonts.semibold, fontSize: 38, lineHeight: 46, fontVariant: ["tabular-nums"] },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17, letterSpacing: 0.7, textTransform: "uppercase" },
  display: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 48 },
  prompt: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  learning: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 31 },
  transcript: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 27 },
  summary: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 23 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
