import { getNodeExecutable, ROOT_DIRECTORY } from "./paths";
import { startProcess } from "./processes";

/** Keeps the Expo CLI off Expo's hosted services and out of its interactive mode. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const ROUTINE_OUTPUT_PATTERNS = [
  /^(Starting|Waiting on|Logs for|Networking has|Skipping|Using|env:) /,
  /^(Web|iOS|Android) |^\s*(LOG|INFO) |cache is empty/,
  // The later lines of react-native-web's start-up message.
  /"rootTag"|^Development-level warnings|^Performance optimizations/,
  // With EXPO_OFFLINE, the manifest has no URL for the icon on Expo Go's loading screen.
  /Unable to resolve manifest assets.*aborted/,
];

type MetroOptions = {
  name: string;
  projectDirectory: string;
  hostname: string;
  port: number;
  apiPort: number;
};

export async function startMetro({
  name,
  projectDirectory,
  hostname,
  port,
  apiPort,
}: MetroOptions): Promise<void> {
  const metro = startProcess({
    name,
    executable: getNodeExecutable("expo"),
    args: ["start", projectDirectory, `--port=${port}`],
    directory: ROOT_DIRECTORY,
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
    },
    ignoredOutputPatterns: ROUTINE_OUTPUT_PATTERNS,
  });
  await metro.waitForUrl(`http://localhost:${port}/status`);
}
