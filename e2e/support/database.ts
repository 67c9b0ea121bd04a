import { createRequire } from "node:module";
import path from "node:path";
import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from "./environment";

/** The driver is a dependency of the server, not of the app. */
const mysql = createRequire(path.join(SERVER_DIRECTORY, "package.json"))("mysql2/promise");

/** Resolves to the rows of every table, by table name. */
export async function readDatabase() {
  const connection = await mysql.createConnection({ uri: SERVER_ENVIRONMENT.DATABASE_URL, rowsAsArray: true });
  const rowsByTable = {};

  try {
    const [tables] = await connection.query("SHOW TABLES");
    for (const [tableName] of tables) {
      [rowsByTable[tableName]] = await connection.query("SELECT * FROM ??", [tableName]);
    }
    return rowsByTable;
  } finally {
    await connection.end();
  }
}
