import { randomBytes } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";

import getPort from "get-port";

import { startBackend } from "../stack/backend";
import { launchChromium } from "../stack/chromium";
import {
  DATA_DIRECTORY,
  DEVELOPMENT_DATABASE,
  readDevelopmentState,
  STORAGE_DIRECTORY,
  writeDevelopmentState,
  type DevelopmentState,
} from "../stack/development-state";
import { createFinanceClient } from "../stack/finance-client";
import { startMessageSink } from "../stack/message-sink";
import { createDatabase, dropDatabase } from "../stack/postgres";
import { EMPLOYEE_SEEDS } from "./seed-data";
import { seedEmployee } from "./seed-employee";

/** Recreates the development database and seeds it through a temporary API, so `npm run dev` need not be running. */
export async function resetDevelopmentData(): Promise<DevelopmentState> {
  console.log(`Creating and seeding the database ${DEVELOPMENT_DATABASE}…`);
  const previousState = readDevelopmentState();
  const secretKey = previousState?.secretKey ?? randomBytes(32).toString("hex");
  await dropDatabase(DEVELOPMENT_DATABASE);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await createDatabase(DEVELOPMENT_DATABASE);
  await mkdir(STORAGE_DIRECTORY, { recursive: true });

  const messageSink = await startMessageSink();
  const backend = await startBackend({
    databaseName: DEVELOPMENT_DATABASE,
    secretKey,
    storageDirectory: STORAGE_DIRECTORY,
    apiHost: "127.0.0.1",
    apiPort: await getPort(),
    corsOrigins: [],
    messageSink,
  });
  const { apiUrl } = backend;
  const financeKey = await backend.createFinanceKey();
  const finance = createFinanceClient(apiUrl, financeKey);
  const browser = await launchChromium();
  for (const seed of EMPLOYEE_SEEDS) {
    await seedEmployee({ apiUrl, browser, finance, messageSink }, seed);
  }
  await Promise.all([browser.close(), backend.stop()]);
  messageSink.stop();

  const state = { ...previousState, secretKey, financeKey };
  writeDevelopmentState(state);
  return state;
}
