import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, ".venv/bin", name);
}

export function getNodeExecutable(name: string): string {
  return path.join(ROOT_DIRECTORY, "node_modules/.bin", name);
}
