import { readFileSync } from "node:fs";

import { createFakeSqlConnection } from "@/dev/fakes/sql-connection";

import { listAdvances } from "../advances";
import { openDatabase } from "../database";
import { listQueue, readExpenseHistory } from "../expense-lists";
import { readStoredValues } from "../key-values";
import { listOutboxItems } from "../outbox";

async function openReleasedDatabase() {
  const connection = await createFakeSqlConnection();
  const dump = readFileSync(
    require.resolve("./fixtures/release-1.0.0.sql"),
    "utf8",
  );
  for (const statement of dump.trim().split(/;\r?\n/))
    await connection.execute(statement, []);
  return openDatabase(connection);
}

describe("a migrated database of release 1.0.0", () => {
  test("keeps its unsent receipts, typed values and errors", async () => {
    const database = await openReleasedDatabase();
    expect(await database.read(listQueue)).toMatchObject([
      {
        status: "submitted",
        isWaitingToSend: true,
        fields: { totalMinor: 30_000 },
        prefilledFields: { totalMinor: 23_000 },
      },
      { status: "failed", failure: { code: "encrypted_pdf" } },
      {
        status: "draft",
        document: { fileName: "cement.jpg" },
        fields: { vendorName: "مؤسسة الأمانة", totalMinor: 4_500 },
      },
    ]);
  });

  test("keeps its outbox", async () => {
    const database = await openReleasedDatabase();
    const items = await database.read(listOutboxItems);
    expect(items.map(({ kind }) => kind).sort()).toEqual([
      "save",
      "submit",
      "upload",
      "upload",
    ]);
  });

  test("keeps its balances", async () => {
    const database = await openReleasedDatabase();
    expect(
      await database.read((executor) => listAdvances(executor, "active")),
    ).toMatchObject([
      { budgetMinor: 100_000, approvedMinor: 23_000, pendingMinor: 30_000 },
    ]);
  });

  test("keeps its searchable history", async () => {
    const database = await openReleasedDatabase();
    const [advance] = await database.read((executor) =>
      listAdvances(executor, "active"),
    );
    const history = await database.read((executor) =>
      readExpenseHistory(executor, advance.id, "falcon", 20),
    );
    expect(history.expenses).toMatchObject([
      { status: "approved", fields: { totalMinor: 23_000 } },
    ]);
  });

  test("keeps its session, settings and cursors", async () => {
    const database = await openReleasedDatabase();
    expect(await database.read(readStoredValues)).toMatchObject({
      session: { employee: { email: "khalid@example.com" } },
      settings: { language: "ar" },
      lastPull: { expenseCursor: "2027-01-08T09:00:00.004Z" },
    });
  });
});

test("a migration that fails midway runs again on the next launch", async () => {
  const connection = await createFakeSqlConnection();
  const interruptedLaunch = openDatabase({
    execute: (sql, parameters) =>
      sql.includes("CREATE TABLE `outbox_items`")
        ? Promise.reject(new Error("database or disk is full"))
        : connection.execute(sql, parameters),
  });
  await expect(interruptedLaunch).rejects.toThrow();
  const database = await openDatabase(connection);
  expect(await database.read(listOutboxItems)).toEqual([]);
});
