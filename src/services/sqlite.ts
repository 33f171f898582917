import { openDatabaseAsync } from "expo-sqlite";

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

const DATABASE_NAME = "unplot.db";

export async function openDeviceDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
