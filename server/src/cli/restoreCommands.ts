import { open, type FileHandle } from "node:fs/promises";
import type { Command } from "commander";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { users } from "../database/schema/accounts.ts";
import { ACCOUNT_DELETED_MESSAGE, deleteAccountRows } from "../features/accounts/deletion.ts";
import { deleteEntryRows, ENTRY_DELETED_MESSAGE } from "../features/entries/deletion.ts";
import { advanceAllRevisions } from "../features/entries/revisions.ts";
import { describeCause, UsageError } from "../process.ts";
import type { ActionRunner, CommandContext, CommandOutput } from "./command.ts";

const deletionSchema = z.discriminatedUnion("msg", [
  z.object({ msg: z.literal(ACCOUNT_DELETED_MESSAGE), userId: z.uuid() }),
  z.object({ msg: z.literal(ENTRY_DELETED_MESSAGE), userId: z.uuid(), entryId: z.uuid() }),
]);

type Deletion = z.infer<typeof deletionSchema>;

export function registerRestoreCommands(program: Command, runAction: ActionRunner): void {
  program
    .command("finish-restore")
    .description("after restoring a backup, repeat the deletions made since and keep the phones in sync")
    .argument("<log-file>", "the API's JSON log lines since the backup")
    .action((logPath: string) => runAction((context) => runFinishRestore(context, logPath)));
}

async function runFinishRestore({ database, now }: CommandContext, logPath: string): Promise<CommandOutput> {
  const deletions = await readDeletions(logPath);

  await advanceAllRevisions(database, now);
  for (const deletion of deletions) {
    const { userId } = deletion;
    if ((await database.$count(users, eq(users.id, userId))) === 0) continue;

    if (deletion.msg === ACCOUNT_DELETED_MESSAGE) await deleteAccountRows(database, userId, now);
    else await deleteEntryRows(database, { userId, entryId: deletion.entryId }, now);
  }

  const deletionCount = deletions.length;
  return { json: { deletionCount }, text: `The database is ready. Deletions found in the log: ${deletionCount}.` };
}

async function readDeletions(logPath: string): Promise<Deletion[]> {
  const logFile = await openLogFile(logPath);
  const deletions: Deletion[] = [];

  for await (const line of logFile.readLines()) {
    const isDeletion = [ACCOUNT_DELETED_MESSAGE, ENTRY_DELETED_MESSAGE].some((message) => line.includes(message));
    if (isDeletion) deletions.push(parseDeletion(line));
  }

  return deletions;
}

async function openLogFile(logPath: string): Promise<FileHandle> {
  try {
    return await open(logPath);
  } catch (cause) {
    throw new UsageError(`Cannot read the log file: ${describeCause(cause)}`);
  }
}

function parseDeletion(line: string): Deletion {
  try {
    return deletionSchema.parse(JSON.parse(line));
  } catch {
    throw new UsageError(`Nothing changed, because this line is not JSON as the server wrote it: ${line}`);
  }
}
