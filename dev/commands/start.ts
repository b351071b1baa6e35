import getPort from "get-port";
import { lanNetwork } from "lan-network";
import { toString as renderQrCode } from "qrcode";

import {
  SAMPLES_DIRECTORY,
  writeSampleReceipts,
} from "../samples/render-receipt";
import { resetDevelopmentData } from "../seed/reset-development-data";
import { EMPLOYEE_SEEDS } from "../seed/seed-data";
import { startBackend } from "../stack/backend";
import {
  DEVELOPMENT_DATABASE,
  readDevelopmentState,
  STORAGE_DIRECTORY,
  writeDevelopmentState,
} from "../stack/development-state";
import {
  findSignInCode,
  startMessageSink,
  type Message,
} from "../stack/message-sink";
import { startMetro } from "../stack/metro";
import { hasDatabase } from "../stack/postgres";
import { checkPrerequisites } from "../stack/prerequisites";
import { runCommand } from "../stack/run-command";

function printMessage(message: Message): void {
  const code = findSignInCode(message);
  console.log(
    code
      ? `Sign-in code for ${message.recipient}: ${code}`
      : `Mail to ${message.recipient}: ${message.subject}`,
  );
}

async function printInstructions(
  previewUrl: string,
  phoneUrl: string,
  apiUrl: string,
): Promise<void> {
  const logins = EMPLOYEE_SEEDS.map(({ employee }) => employee.email);
  console.log(`
${await renderQrCode(phoneUrl, { type: "terminal", small: true })}
Browser          ${previewUrl}
Phone (Expo Go)  ${phoneUrl}, or scan the code above
API              ${apiUrl}
Database         ${DEVELOPMENT_DATABASE}
Test logins      ${logins.join(", ")}
Sample receipts  ${SAMPLES_DIRECTORY}

Sign-in codes appear here. Ctrl-C stops everything.`);
}

async function startDevelopmentStack(): Promise<void> {
  await checkPrerequisites();
  const savedState = (await hasDatabase(DEVELOPMENT_DATABASE))
    ? readDevelopmentState()
    : null;
  const state = savedState ?? (await resetDevelopmentData());

  const apiPort = await getPort({ port: 8000 });
  const phonePort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  const previewUrl = `http://localhost:${previewPort}`;
  const lanAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    (await lanNetwork({ noDhcp: true })).address;

  const [{ apiUrl }] = await Promise.all([
    startBackend({
      databaseName: DEVELOPMENT_DATABASE,
      secretKey: state.secretKey,
      storageDirectory: STORAGE_DIRECTORY,
      apiHost: "0.0.0.0",
      apiPort,
      corsOrigins: [previewUrl, `http://127.0.0.1:${previewPort}`],
      messageSink: await startMessageSink(printMessage),
    }),
    startMetro({
      name: "phone",
      projectDirectory: ".",
      hostname: lanAddress,
      port: phonePort,
      apiPort,
    }),
    startMetro({
      name: "browser",
      projectDirectory: "dev",
      hostname: "127.0.0.1",
      port: previewPort,
      apiPort,
    }),
    writeSampleReceipts(),
  ]);
  writeDevelopmentState({ ...state, apiUrl });
  await printInstructions(
    previewUrl,
    `exp://${lanAddress}:${phonePort}`,
    apiUrl,
  );
}

runCommand(startDevelopmentStack);
