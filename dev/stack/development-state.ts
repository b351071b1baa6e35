import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";

// One database per checkout: a checkout without STATE_PATH drops and reseeds its database.
const CHECKOUT_ID = createHash("sha256")
  .update(ROOT_DIRECTORY)
  .digest("hex")
  .slice(0, 6);

export const DEVELOPMENT_DATABASE = `raseed_development_${CHECKOUT_ID}`;
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/.data");
export const STORAGE_DIRECTORY = path.join(DATA_DIRECTORY, "documents");
const STATE_PATH = path.join(DATA_DIRECTORY, "state.json");

/** Written only after the seed has finished, so an interrupted seed starts over. */
export type DevelopmentState = {
  secretKey: string;
  financeKey: string;
  /** Where `npm run dev` last started the API. */
  apiUrl?: string;
};

export function readDevelopmentState(): DevelopmentState | null {
  return existsSync(STATE_PATH)
    ? JSON.parse(readFileSync(STATE_PATH, "utf8"))
    : null;
}

export function writeDevelopmentState(state: DevelopmentState): void {
  writeFileSync(STATE_PATH, JSON.stringify(state), { mode: 0o600 });
}
