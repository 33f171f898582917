import { MIGRATIONS } from "@/projects/storage/migrations";
import type { SqlConnection } from "@/services/sqlite";

export interface Database {
  /**
   * Runs `operation` in a transaction, after every transaction requested before it. An error rolls
   * it back. `operation` must not await another `runTransaction` call, which would deadlock.
   * `onCommit` updates memory after the commit and before the next transaction starts.
   */
  runTransaction<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result>;
}

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has version ${version}; this build reads up to ${MIGRATIONS.length}`);
    this.name = "NewerDatabaseError";
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN");
  try {
    const result = await operation(connection);
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and ROLLBACK then fails with a less useful error.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrateDatabase(connection: SqlConnection): Promise<void> {
  await connection.execute("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  const [{ user_version: version }] = await connection.getRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  for (let index = version; index < MIGRATIONS.length; index++) {
    await runInTransaction(connection, () =>
      connection.execute(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** One connection and one queue. It opens on first use, and again after a failed attempt. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let migratedConnection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    if (!migratedConnection) {
      const connection = await openConnection();
      await migrateDatabase(connection);
      migratedConnection = connection;
    }
    return migratedConnection;
  }

  return {
    runTransaction(operation, onCommit) {
      const transaction = queueTail.then(async () => {
        const result = await runInTransaction(await getConnection(), operation);
        onCommit?.(result);
        return result;
      });
      queueTail = transaction.catch(() => undefined);
      return transaction;
    },
  };
}
