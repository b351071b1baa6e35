import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../sql-connection";

const DATABASE_FILE_NAME = "raseed.db";

export function createSqlConnection(): SqlConnection {
  let database: SQLiteDatabase | undefined;

  return {
    async execute(sql, parameters) {
      // Opened on first use, so that a failure reaches a caller that can retry.
      database ??= await openDatabaseAsync(DATABASE_FILE_NAME);
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
