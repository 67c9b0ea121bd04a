import { RequestError } from "../api/requestError";
import type { FailReason } from "../types/journal";

export type ErrorMessage = { title: string; message: string };

const SERVER_TROUBLE: ErrorMessage = {
  title: "Warmdown is having trouble",
  message: "It's on our side. Try again in a moment.",
};

export const STORAGE_ERROR: ErrorMessage = {
  title: "Couldn't save to this phone",
  message: "It may be out of space. Free some up, then try again.",
};

export const ERROR_MESSAGES: Record<FailReason, ErrorMessage> = {
  unreachable: { title: "Can't reach Warmdown", message: "Check your connection and try again." },
  timeout: { title: "That took too long", message: "The connection is slow right now. Try again." },
  rate_limited: { title: "Too many tries", message: "Give it a little while, then try again." },
  service_unavailable: SERVER_TROUBLE,
  internal_error: SERVER_TROUBLE,
  invalid_request: {
    title: "That didn't go through",
    message: "Check what you entered, or update the app and try again.",
  },
  body_too_large: { title: "That's too long", message: "Shorten it and try again." },
  not_found: { title: "We couldn't find that", message: "It may have been deleted on another phone." },

  unauthenticated: { title: "Please sign in again", message: "Your entries are safe on this phone." },
  sign_in_link_invalid: {
    title: "That link doesn't match",
    message: "Use the newest link that we sent to the address you typed on this phone.",
  },
  sign_in_link_expired: { title: "That link has expired", message: "Links last 15 minutes. Send yourself a new one." },
  sign_in_link_used: { title: "That link was already used", message: "Each link works once. Send yourself a new one." },
  identity_token_invalid: { title: "We couldn't confirm it's you", message: "Try again, or sign in with your email." },
  provider_disabled: { title: "That sign-in isn't available", message: "Sign in with your email instead." },

  not_a_member: { title: "You need an invite", message: "Enter your invite code to start your journal." },
  already_member: { title: "You're already in", message: "Close the app and open it again to see your journal." },
  invite_unknown: { title: "We don't know that code", message: "Check it against your invite email and try again." },
  invite_used: {
    title: "That code was already used",
    message: "Each code works once. If it was you, sign in the way you did then.",
  },
  cohort_full: {
    title: "This cohort is full",
    message: "All 15 places are taken. Apply, and we'll email you when the next cohort opens.",
  },

  entry_deleted: { title: "That entry was deleted", message: "It was removed on another phone." },
  entry_limit_reached: {
    title: "That day is full",
    message: "A day holds 50 entries. Delete one from that day, then try again.",
  },
  audio_invalid: {
    title: "That recording is damaged",
    message: "We couldn't read it. Delete this entry and record a new one.",
  },
  audio_too_short: {
    title: "That recording is too short",
    message: "Delete this entry and record at least 3 seconds.",
  },
  audio_too_long: {
    title: "That recording is longer than a minute",
    message: "Delete this entry and record a new one.",
  },
  audio_too_large: { title: "That recording is too large", message: "Delete this entry and record a new one." },
  audio_missing: {
    title: "The recording is missing",
    message: "It's no longer on this phone. Delete this entry and record a new one.",
  },
  transcription_failed: {
    title: "We couldn't write this one down",
    message: "Your recording is safe. Try again, or type what you said.",
  },
  analysis_failed: {
    title: "We couldn't finish your feedback",
    message: "Your entry is safe and the day still counts. Try again.",
  },
};

/** A newer server can send a code that this version does not know. */
export function getFailureMessage(reason: FailReason): ErrorMessage {
  return ERROR_MESSAGES[reason] ?? ERROR_MESSAGES.invalid_request;
}

/** `deviceError` is the message for an error that did not come from the API. */
export function getErrorMessage(error: unknown, deviceError: ErrorMessage = STORAGE_ERROR): ErrorMessage {
  return error instanceof RequestError ? getFailureMessage(error.code) : deviceError;
}
