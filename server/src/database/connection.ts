import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import { noop } from "lodash-es";
import { createPool, type Pool } from "mysql2/promise";
import { describeCause, UsageError } from "../process.ts";

export type Database = MySql2Database & { $client: Pool; name: string };

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** For queries that are correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/**
 * Opens and tests a connection pool. Code inside a transaction must query through that transaction only:
 * waiting for a second connection deadlocks once the pool is exhausted.
 */
export async function openDatabase(url: string): Promise<Database> {
  const pool = createPool({ uri: url, charset: "utf8mb4_bin", timezone: "Z", dateStrings: ["DATE"], trace: false });

  pool.pool.on("connection", (connection) => {
    // The pool discards a failed connection and its query rejects. An unhandled event would also end the process.
    connection.on("error", noop);

    // Under READ COMMITTED, a read that follows a row lock sees what the lock's previous holder committed.
    for (const statement of ["SET time_zone = '+00:00'", "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED"]) {
      connection.query(statement, (error) => {
        if (error && !error.fatal) connection.destroy();
      });
    }
  });

  try {
    await pool.query("SELECT 1");
  } catch (cause) {
    await pool.end();
    throw createConnectionError(url, cause);
  }

  return Object.assign(drizzle({ client: pool, casing: "snake_case" }), { name: getDatabaseName(url) });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function createConnectionError(url: string, cause: unknown): UsageError {
  const { host, pathname } = new URL(url);

  return new UsageError(
    `Cannot use the MySQL database ${host}${pathname} (${describeCause(cause)}). Check DATABASE_URL and that MySQL is running.`,
  );
}
