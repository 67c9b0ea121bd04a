import { bigint, boolean, index, int, mysqlEnum, mysqlTable, primaryKey, text, varchar } from "drizzle-orm/mysql-core";
import { LEVELS } from "../../features/accounts/types.ts";
import { instant, jsonText, sha256Hex, uuid } from "../columns.ts";

export const users = mysqlTable(
  "users",
  {
    id: uuid().primaryKey(),
    /** The contact address. Sign-in looks addresses up in `identities`. */
    email: varchar({ length: 254 }),
    displayName: varchar({ length: 60 }),
    primarySport: varchar({ length: 64 }),
    secondarySports: jsonText<string[]>().notNull(),
    level: mysqlEnum(LEVELS),
    reminderTime: varchar({ length: 5 }),
    timezone: varchar({ length: 64 }).notNull().default("UTC"),
    onboardingCompleted: boolean().notNull().default(false),
    /** Counts the changes to the user's entries. */
    revision: bigint({ mode: "number" }).notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index("users_email").on(table.email)],
);

export const identities = mysqlTable(
  "identities",
  {
    provider: mysqlEnum(["email", "apple", "google"]).notNull(),
    /** The email address, or the provider's `sub` claim. */
    subject: varchar({ length: 255 }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Kept only to be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] })],
);

export const sessions = mysqlTable(
  "sessions",
  {
    tokenHash: sha256Hex().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sessions_expires_at").on(table.expiresAt)],
);

export const signInTokens = mysqlTable(
  "sign_in_tokens",
  {
    tokenHash: sha256Hex().primaryKey(),
    email: varchar({ length: 254 }).notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [index("sign_in_tokens_email").on(table.email), index("sign_in_tokens_expires_at").on(table.expiresAt)],
);

/** The column names and their order are fixed by rate-limiter-flexible. */
export const rateLimits = mysqlTable(
  "rate_limits",
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: int().notNull().default(0),
    /** Unix time in milliseconds. */
    expire: bigint({ mode: "number", unsigned: true }),
  },
  (table) => [index("rate_limits_expire").on(table.expire)],
);

export type UserRow = typeof users.$inferSelect;
export type IdentityRow = typeof identities.$inferSelect;
