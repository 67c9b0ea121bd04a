import { IANAZone } from "luxon";
import { z } from "zod";
import { LEVELS } from "./types.ts";

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, " ").trim())
  .min(1)
  .max(60);

export const levelSchema = z.enum(LEVELS).meta({ id: "Level" });

export const timezoneSchema = z
  .string()
  .max(64)
  .refine((timezone) => IANAZone.isValidZone(timezone), "expected an IANA time zone such as Europe/London");
