import type { components } from "./generated/schema";

type Schemas = components["schemas"];

export type Account = Schemas["Account"];
export type ApiError = Schemas["ApiError"];
export type Application = Schemas["Application"];
export type ApplicationInput = Schemas["ApplicationInput"];
export type Credentials = Schemas["Credentials"];
export type Drop = Schemas["Drop"];
export type Entry = Schemas["Entry"];
export type EntryChanges = Schemas["EntryChanges"];
export type EntryInput = Schemas["EntryInput"];
export type EntryType = Entry["type"];
export type Insight = Schemas["Insight"];
export type Level = Schemas["Level"];
export type Membership = Schemas["Membership"];
export type Sport = Omit<Schemas["Sport"], "category">;
export type Synthesis = Schemas["Synthesis"];
export type SynthesisPeriod = Synthesis["period"];
export type UserUpdate = Schemas["UserUpdate"];
