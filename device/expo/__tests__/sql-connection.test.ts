import { openDatabaseAsync } from "expo-sqlite";

import { createSqlConnection } from "../sql-connection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({
      getAllAsync: async () => [[1]],
    })),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

test("finalizes a statement that fails", async () => {
  const statement = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(
    new Error("database or disk is full"),
  );

  await expect(createSqlConnection().execute("SELECT 1", [])).rejects.toThrow(
    "disk is full",
  );

  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test("opens the database again after a failed attempt", async () => {
  mockStatement();
  openDatabaseAsync.mockRejectedValueOnce(
    new Error("unable to open database file"),
  );
  const connection = createSqlConnection();
  await expect(connection.execute("SELECT 1", [])).rejects.toThrow();

  expect(await connection.execute("SELECT 1", [])).toEqual([[1]]);
});
