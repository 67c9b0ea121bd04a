import { boolean, int, mysqlEnum, mysqlTable, text, uniqueIndex } from "drizzle-orm/mysql-core";
import { SYNTHESIS_PERIODS, type Drop, type Pattern } from "../../features/syntheses/schemas.ts";
import { calendarDate, instant, jsonText, uuid } from "../columns.ts";
import { users } from "./accounts.ts";

export const syntheses = mysqlTable(
  "syntheses",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    period: mysqlEnum(SYNTHESIS_PERIODS).notNull(),
    startDate: calendarDate().notNull(),
    endDate: calendarDate().notNull(),
    finished: boolean().notNull(),
    entryCount: int().notNull(),
    summary: text().notNull(),
    drops: jsonText<Drop[]>().notNull(),
    patterns: jsonText<Pattern[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex("syntheses_user_end_date").on(table.userId, table.endDate, table.period)],
);
