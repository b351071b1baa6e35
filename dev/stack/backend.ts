import { COMPANY } from "../samples/parties";
import type { MessageSink } from "./message-sink";
import { getServerExecutable, SERVER_DIRECTORY } from "./paths";
import { getDatabaseUrl } from "./postgres";
import {
  runExecutable,
  startProcess,
  type BackgroundProcess,
} from "./processes";
import { getRedisUrl } from "./service-urls";

// Printed at every start in a development container, where the user is root.
const CELERY_ROOT_WARNING =
  /superuser|not recommended|--uid|uid=0|security_error/;

export type BackendOptions = {
  databaseName: string;
  secretKey: string;
  storageDirectory: string;
  apiHost: string;
  apiPort: number;
  corsOrigins: string[];
  messageSink: MessageSink;
};

export type Backend = {
  apiUrl: string;
  createFinanceKey: () => Promise<string>;
  restartApi: () => Promise<void>;
  stop: () => Promise<void>;
};

function buildEnvironment(options: BackendOptions): Record<string, string> {
  return {
    DATABASE_URL: getDatabaseUrl(options.databaseName),
    REDIS_URL: getRedisUrl(),
    SECRET_KEY: options.secretKey,
    STORAGE_DIRECTORY: options.storageDirectory,
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(options.messageSink.smtpPort),
    SMTP_SECURITY: "none",
    MAIL_FROM: "finance@example.com",
    SMS_GATEWAY_URL: options.messageSink.smsGatewayUrl,
    SMS_GATEWAY_TOKEN: "development",
    CORS_ORIGINS: options.corsOrigins.join(","),
    COMPANY_NAME: COMPANY.name,
    COMPANY_TAX_NO: COMPANY.taxNo,
  };
}

/** Migrates an existing database, then starts the API and one worker on it. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const environment = buildEnvironment(options);
  const apiUrl = `http://127.0.0.1:${options.apiPort}`;

  async function runServerCommand(
    name: string,
    args: string[],
  ): Promise<string> {
    const { stdout } = await runExecutable(getServerExecutable(name), args, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    return stdout.trim();
  }

  async function startApi(): Promise<BackgroundProcess> {
    const apiProcess = startProcess({
      name: "api",
      executable: getServerExecutable("uvicorn"),
      args: [
        "raseed.main:create_app",
        "--factory",
        "--log-level=warning",
        // The default of 5 s equals the idle timeout of Node's agent, which then reuses a closing socket.
        "--timeout-keep-alive=600",
        `--host=${options.apiHost}`,
        `--port=${options.apiPort}`,
      ],
      directory: SERVER_DIRECTORY,
      environment,
    });
    await apiProcess.waitForUrl(`${apiUrl}/health`);
    return apiProcess;
  }

  await runServerCommand("alembic", ["upgrade", "head"]);
  const worker = startProcess({
    name: "worker",
    executable: getServerExecutable("celery"),
    args: [
      "--quiet",
      "--app=raseed.worker",
      "worker",
      "--concurrency=2",
      "--without-mingle",
    ],
    directory: SERVER_DIRECTORY,
    environment,
    ignoredOutputPatterns: [CELERY_ROOT_WARNING],
  });
  let api = await startApi();

  return {
    apiUrl,
    createFinanceKey: () =>
      runServerCommand("raseed", ["api-keys", "create", "back-office"]),
    async restartApi() {
      await api.stop();
      api = await startApi();
    },
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
    },
  };
}
