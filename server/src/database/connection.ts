import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import { noop } from "lodash-es";
import { createPool, type Pool } from "mysql2/promise";

export type Database = MySql2Database & { $client: Pool };

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** For queries that are correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/**
 * Opens a connection pool. Code inside a transaction must query through that transaction only:
 * waiting for a second connection deadlocks once the pool is exhausted.
 */
export function openDatabase(url: string): Database {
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

  return drizzle({ client: pool, casing: "snake_case" });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}
