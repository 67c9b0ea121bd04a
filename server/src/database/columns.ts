/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the inferred builder types. */
import { char, customType, date, datetime } from "drizzle-orm/mysql-core";

// Column builders are named after their type, like Drizzle's own.

export const uuid = () => char({ length: 36 });

export const sha256Hex = () => char({ length: 64 });

/** A UTC timestamp with millisecond precision. */
export const instant = () => datetime({ fsp: 3 });

/** A YYYY-MM-DD string that no time zone conversion touches. */
export const calendarDate = () => date({ mode: "string" });

/** JSON in a text column, because MySQL and MariaDB return their JSON types differently. */
export const jsonText = <Value>() =>
  customType<{ data: Value; driverData: string }>({
    dataType: () => "mediumtext",
    toDriver: JSON.stringify,
    fromDriver: JSON.parse,
  })();
