// The default entry point adds about 0.6 MB more bytecode, much of it translations.
import { z } from "zod/v3";
import { LEVELS } from "./levels";
import { INVITE_CODE_LENGTH, MAX_DISPLAY_NAME_LENGTH, MAX_MOTIVATION_LENGTH, MAX_SECONDARY_SPORTS } from "./limits";

/** The emailed link has the token in its fragment, and the app's own link has it in its query. */
const LINK_TOKEN_PATTERN = /[#?&]token=([\w-]+)/;

const displayNameSchema = z
  .string()
  .trim()
  .min(1, "Tell us what to call you.")
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep your name to ${MAX_DISPLAY_NAME_LENGTH} characters.`);
const sportSchema = z.string().min(1, "Choose your sport.");
const levelSchema = z.string().pipe(z.enum(LEVELS, { message: "Choose your level." }));

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, "Enter your email address.")
    .email("That doesn't look like an email address."),
});

export const pastedLinkFormSchema = z.object({
  token: z
    .string()
    .transform((link) => LINK_TOKEN_PATTERN.exec(link)?.[1])
    .pipe(z.string({ message: "That isn't a sign-in link. Copy the whole link from the email." })),
});

export const applicationFormSchema = z.object({
  displayName: displayNameSchema,
  sport: sportSchema,
  level: levelSchema,
  motivation: z
    .string()
    .trim()
    .min(1, "Tell us in a sentence or two.")
    .max(MAX_MOTIVATION_LENGTH, `Keep it to ${MAX_MOTIVATION_LENGTH} characters.`),
});

export const inviteFormSchema = z.object({
  code: z.string().length(INVITE_CODE_LENGTH, `Enter all ${INVITE_CODE_LENGTH} characters.`),
});

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  level: levelSchema,
  primarySport: sportSchema,
  secondarySports: z.array(z.string()).max(MAX_SECONDARY_SPORTS),
});

export const deletionConfirmationSchema = z.string().trim().toUpperCase().pipe(z.literal("DELETE"));
