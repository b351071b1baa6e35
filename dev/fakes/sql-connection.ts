import initSqlJs from "sql.js";

import type { SqlConnection } from "@/device/sql-connection";

export interface FakeSqlConnection extends SqlConnection {
  /** Frees the database, which lives outside the garbage collector's heap. */
  close(): void;
}

/** Opens a real, empty SQLite database in memory. */
export async function createFakeSqlConnection(): Promise<FakeSqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execute(sql, parameters) {
      // `prepare` compiles only the first statement, as expo-sqlite does.
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) {
          rows.push(statement.get());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}
