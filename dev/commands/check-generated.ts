import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  getNodeExecutable,
  getServerExecutable,
  SERVER_DIRECTORY,
} from "../stack/paths";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from "../stack/postgres";
import { runExecutable } from "../stack/processes";
import { runCommand } from "../stack/run-command";
import { SetupError } from "../stack/setup-error";

// Relative, because drizzle-kit does not accept an absolute output directory.
const OUTPUT_DIRECTORY = "node_modules/.cache/generated";

async function checkEqual(
  committedPath: string,
  generatedPath: string,
  script: string,
): Promise<void> {
  await runExecutable("diff", ["-r", committedPath, generatedPath]).catch(
    () => {
      throw new SetupError(
        `${committedPath} does not match the code: run \`npm run ${script}\`.`,
      );
    },
  );
}

async function checkOpenApiDocument(): Promise<void> {
  const generatedPath = path.join(OUTPUT_DIRECTORY, "openapi.json");
  const { stdout } = await runExecutable(getServerExecutable("raseed"), [
    "export-openapi",
  ]);
  await writeFile(generatedPath, stdout);
  await checkEqual("server/openapi.json", generatedPath, "generate:api");
}

async function checkApiTypes(): Promise<void> {
  const generatedPath = path.join(OUTPUT_DIRECTORY, "types");
  await runExecutable(getNodeExecutable("openapi-ts"), [
    "--output",
    generatedPath,
  ]);
  await checkEqual(
    "api/generated/types.gen.ts",
    path.join(generatedPath, "types.gen.ts"),
    "generate:api",
  );
}

async function checkAppMigrations(): Promise<void> {
  const generatedPath = path.join(OUTPUT_DIRECTORY, "migrations");
  await cp("db/migrations", generatedPath, { recursive: true });
  const { stdout } = await runExecutable(getNodeExecutable("drizzle-kit"), [
    "generate",
    "--dialect=sqlite",
    "--schema=db/schema.ts",
    `--out=${generatedPath}`,
  ]);
  // drizzle-kit exits with status 0 on errors too, so only its message proves a match.
  if (!stdout.includes("No schema changes")) {
    throw new SetupError(
      "db/migrations does not match db/schema.ts: run `npm run generate:migration`.",
    );
  }
}

async function checkServerMigrations(): Promise<void> {
  const databaseName = `raseed_check_${process.pid}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
  };
  await createDatabase(databaseName);
  try {
    await runExecutable(
      getServerExecutable("alembic"),
      ["upgrade", "head"],
      options,
    );
    await runExecutable(getServerExecutable("alembic"), ["check"], options);
  } finally {
    await dropDatabase(databaseName);
  }
}

runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await checkOpenApiDocument();
  await checkApiTypes();
  await checkAppMigrations();
  await checkServerMigrations();
  console.log("The OpenAPI document, API types and migrations match the code.");
});
