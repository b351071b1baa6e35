import { runExecutable } from "./processes";
import { getPostgresUrl } from "./service-urls";
import { SetupError } from "./setup-error";

async function runSql(statement: string): Promise<string> {
  const serverUrl = getPostgresUrl();
  const options = ["--no-psqlrc", "--no-password", "--tuples-only"];
  try {
    const { stdout } = await runExecutable("psql", [
      ...options,
      `--command=${statement}`,
      serverUrl,
    ]);
    return stdout.trim();
  } catch (error) {
    const { code, stderr } = error as { code: unknown; stderr: string };
    if (code === "ENOENT") {
      throw new SetupError(
        "psql was not found: install PostgreSQL's client (Debian: postgresql-client).",
      );
    }
    const [reason] = stderr.split("\n");
    throw new SetupError(
      `PostgreSQL is not usable (${reason}): check that it is running, and set DATABASE_URL=postgresql://USER:PASSWORD@localhost/postgres to a role with CREATEDB.`,
    );
  }
}

/** The address of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getPostgresUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rowCount = await runSql(
    `SELECT count(*) FROM pg_database WHERE datname = '${databaseName}'`,
  );
  return rowCount === "1";
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runSql(
    `CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runSql(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
