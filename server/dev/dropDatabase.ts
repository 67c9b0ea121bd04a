import { parseDatabaseUrl, readEnvironment } from "../src/config.ts";
import { runMain } from "../src/process.ts";
import { runDatabaseStatement } from "./database.ts";

// The app's browser tests run this, so that each run starts from a freshly seeded database.
await runMain(() => runDatabaseStatement(parseDatabaseUrl(readEnvironment()), "DROP DATABASE IF EXISTS ??"));
