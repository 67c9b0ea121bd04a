import type { RowDataPacket } from "mysql2/promise";
import type { Database } from "./connection.ts";

const LOCK_TIMEOUT_SEC = 300;
const MAX_LOCK_NAME_LENGTH = 64;

/** Runs `task` while no other process runs a task with the same `taskName` on this database. */
export async function runWithNamedLock(database: Database, taskName: string, task: () => Promise<void>): Promise<void> {
  // Lock names are shared by all databases of a MySQL server.
  const lockName = `${taskName}:${database.name}`.slice(0, MAX_LOCK_NAME_LENGTH);
  const connection = await database.$client.getConnection();

  try {
    const [[lock]] = await connection.query<RowDataPacket[]>("SELECT GET_LOCK(?, ?) AS acquired", [
      lockName,
      LOCK_TIMEOUT_SEC,
    ]);
    if (!lock?.acquired) throw new Error(`lock ${lockName} was not released within ${LOCK_TIMEOUT_SEC}s`);

    await task();
  } finally {
    // Closing the connection releases its lock.
    connection.destroy();
  }
}
