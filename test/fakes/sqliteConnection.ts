import { Database } from "node-sqlite3-wasm";

import type { SqlConnection } from "@/services/sqlite";

export interface NodeSqlConnection extends SqlConnection {
  /** While true, every statement that writes fails as it does on a full disk. */
  isDiskFull: boolean;
  close(): void;
}

/** Real SQLite for tests and benchmarks: in memory, or in the file at `filePath`. */
export function openSqliteConnection(filePath = ":memory:"): NodeSqlConnection {
  const database = new Database(filePath);
  // Matches the default of expo-sqlite.
  database.exec("PRAGMA foreign_keys = OFF");

  function checkDiskSpace(sql: string): void {
    if (connection.isDiskFull && /^\s*(INSERT|UPDATE|DELETE)/i.test(sql)) {
      throw new Error("database or disk is full");
    }
  }

  const connection: NodeSqlConnection = {
    isDiskFull: false,
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, parameters = []) {
      checkDiskSpace(sql);
      database.run(sql, parameters);
    },
    async getRows<Row>(sql: string, parameters = []) {
      checkDiskSpace(sql);
      return database.all(sql, parameters) as Row[];
    },
    close: () => database.close(),
  };
  return connection;
}

/** Returns a connection that awaits `prepareStatement` before it runs each statement. */
export function interceptStatements(
  connection: SqlConnection,
  prepareStatement: (sql: string) => Promise<void>,
): SqlConnection {
  return {
    execute: (sql) => prepareStatement(sql).then(() => connection.execute(sql)),
    run: (sql, values) => prepareStatement(sql).then(() => connection.run(sql, values)),
    getRows: (sql, values) => prepareStatement(sql).then(() => connection.getRows(sql, values)),
  };
}
