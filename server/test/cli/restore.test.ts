import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, it } from "vitest";
import { dumpDatabase, restoreDatabase } from "../support/database.ts";
import { createMember, createRecordedEntry, createUploadedEntry, fetchChanges } from "../support/factories.ts";
import { createTemporaryDirectory } from "../support/files.ts";
import { runOperator } from "../support/operator.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

/** Runs `action`, and then puts the database back to its state before it. */
async function restoreBackupAfter(action) {
  const backup = await dumpDatabase(server.database);
  const result = await action();
  await restoreDatabase(server.database, backup);

  return result;
}

async function finishRestore(logLines = server.logLines) {
  const logPath = path.join(await createTemporaryDirectory(), "api.log");
  await writeFile(logPath, logLines.join(""));

  return runOperator(server, `finish-restore ${logPath}`);
}

it("deletes an entry that was deleted after the backup, and keeps the others", async () => {
  const member = await createMember(server);
  const keptEntry = await createUploadedEntry(server, member);
  const deletedEntry = await createUploadedEntry(server, member);
  await restoreBackupAfter(() => member.client.delete(`/entries/${deletedEntry.id}`));

  await finishRestore();

  expect(await fetchChanges(member)).toMatchObject({ entries: [keptEntry], deletedIds: [deletedEntry.id] });
});

it("deletes an account that was deleted after the backup", async () => {
  const member = await createMember(server);
  await restoreBackupAfter(() => member.client.delete("/me"));
  await member.client.get("/me").expect(200);

  await finishRestore();

  expect(JSON.stringify(await dumpDatabase(server.database))).not.toContain(member.id);
});

it("delivers new changes to a phone that had synced past the backup", async () => {
  const member = await createMember(server);
  const lostEntry = await restoreBackupAfter(() => createRecordedEntry(server, member));

  await finishRestore();
  const newEntry = await createRecordedEntry(server, member);

  expect((await fetchChanges(member, lostEntry.revision)).entries).toEqual([newEntry]);
});

it("changes nothing when it is repeated", async () => {
  const [member, deletedMember] = [await createMember(server), await createMember(server)];
  const { id } = await createUploadedEntry(server, member);
  await restoreBackupAfter(() =>
    Promise.all([member.client.delete(`/entries/${id}`), deletedMember.client.delete("/me")]),
  );
  await finishRestore();
  const initialRows = await dumpDatabase(server.database);

  const { exitCode } = await finishRestore();

  expect(exitCode).toBe(0);
  expect(await dumpDatabase(server.database)).toEqual(initialRows);
});

it("refuses a log whose lines have a prefix", async () => {
  const member = await createMember(server);
  await restoreBackupAfter(() => member.client.delete("/me"));

  const result = await finishRestore(server.logLines.map((line) => `Mar 01 12:00:00 node[1]: ${line}`));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("is not JSON") });
});

it("names a log file that does not exist", async () => {
  const result = await runOperator(server, "finish-restore missing.log");

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("missing.log") });
});
