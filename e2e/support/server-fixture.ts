import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { test } from "@playwright/test";
import getPort from "get-port";

import { startBackend, type Backend } from "@/dev/stack/backend";
import {
  createFinanceClient,
  type FinanceClient,
} from "@/dev/stack/finance-client";
import { startMessageSink, type MessageSink } from "@/dev/stack/message-sink";
import { createDatabase, dropDatabase } from "@/dev/stack/postgres";
import { checkPrerequisites } from "@/dev/stack/prerequisites";

type Server = Backend & { finance: FinanceClient; messageSink: MessageSink };

let lastId = 1000;

/** Unique within one worker process, which has its own database. */
export function createUniqueId() {
  return String(++lastId);
}

/** Provides the real API, worker and SMTP sink, on a database and ports of their own. */
export const serverTest = test.extend<object, { server: Server }>({
  server: [
    async ({}, provide) => {
      await checkPrerequisites();
      const databaseName = `raseed_e2e_${randomBytes(4).toString("hex")}`;
      await createDatabase(databaseName);
      const storageDirectory = await mkdtemp(path.join(tmpdir(), "raseed-"));
      const messageSink = await startMessageSink();
      const backend = await startBackend({
        databaseName,
        secretKey: randomBytes(32).toString("hex"),
        storageDirectory,
        apiHost: "127.0.0.1",
        apiPort: await getPort(),
        corsOrigins: ["*"],
        messageSink,
      });
      const finance = createFinanceClient(
        backend.apiUrl,
        await backend.createFinanceKey(),
      );

      await provide({ ...backend, finance, messageSink });

      await backend.stop();
      messageSink.stop();
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true });
    },
    { scope: "worker" },
  ],
});
