import { boolean, mysqlEnum, mysqlTable, uniqueIndex } from "drizzle-orm/mysql-core";
import { SYNTHESIS_PERIODS, type SynthesisContent } from "../../features/syntheses/schemas.ts";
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
    endDate: calendarDate().notNull(),
    /** True for a Monday-to-Sunday week, which is kept. False for a rolling period, which the next one replaces. */
    isCalendarWeek: boolean().notNull(),
    /** Both are null from a change to a source entry until the synthesis is next read. */
    content: jsonText<SynthesisContent>(),
    generatedAt: instant(),
  },
  (table) => [
    uniqueIndex("syntheses_user_end_date").on(table.userId, table.isCalendarWeek, table.endDate, table.period),
  ],
);

export type SynthesisRow = typeof syntheses.$inferSelect;
