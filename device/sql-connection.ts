export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. It does not serialize calls: the caller must. */
export interface SqlConnection {
  /** Runs one statement, and resolves to its rows as arrays in column order. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
