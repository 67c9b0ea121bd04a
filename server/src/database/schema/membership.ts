import { boolean, char, index, int, mysqlEnum, mysqlTable, primaryKey, varchar } from "drizzle-orm/mysql-core";
import { LEVELS } from "../../features/accounts/types.ts";
import { APPLICATION_STATUSES } from "../../features/applications/types.ts";
import { calendarDate, instant, uuid } from "../columns.ts";
import { users } from "./accounts.ts";

export const cohorts = mysqlTable("cohorts", {
  cohortNumber: int().autoincrement().primaryKey(),
  /** Never decreases, so a deleted account keeps its seat. */
  redeemedCount: int().notNull().default(0),
  createdAt: instant().notNull(),
  closedAt: instant(),
});

export const invites = mysqlTable("invites", {
  code: char({ length: 8 }).primaryKey(),
  cohortNumber: int()
    .notNull()
    .references(() => cohorts.cohortNumber),
  createdAt: instant().notNull(),
  /** The user the code was mailed to, if any. It does not restrict who redeems it. */
  applicantId: uuid().references(() => users.id, { onDelete: "set null" }),
  redeemedAt: instant(),
});

/** One row, created with the first cohort, that holds the last founding number assigned. */
export const foundingCounter = mysqlTable("founding_counter", {
  id: int().primaryKey(),
  lastNumber: int().notNull().default(0),
});

export const applications = mysqlTable(
  "applications",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: "cascade" }),
    sport: varchar({ length: 64 }).notNull(),
    level: mysqlEnum(LEVELS).notNull(),
    motivation: varchar({ length: 300 }).notNull(),
    status: mysqlEnum(APPLICATION_STATUSES).notNull(),
    submittedAt: instant().notNull(),
  },
  (table) => [index("applications_status_submitted_at").on(table.status, table.submittedAt)],
);

export const memberships = mysqlTable("memberships", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  cohortNumber: int()
    .notNull()
    .references(() => cohorts.cohortNumber),
  inviteCode: char({ length: 8 })
    .notNull()
    .unique()
    .references(() => invites.code),
  foundingNumber: int().unique(),
  windowStart: calendarDate(),
  windowEnd: calendarDate(),
  /** The two counts summarise `active_days`, so reading progress does not depend on the journal's size. */
  activeDayCount: int().notNull().default(0),
  foundingDayCount: int().notNull().default(0),
  spaceUnlocked: boolean().notNull().default(false),
  lifetimeAccess: boolean().notNull().default(false),
  joinedAt: instant().notNull(),
});

export const activeDays = mysqlTable(
  "active_days",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    localDate: calendarDate().notNull(),
    countsTowardFounding: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);

export type CohortRow = typeof cohorts.$inferSelect;
export type ApplicationRow = typeof applications.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
