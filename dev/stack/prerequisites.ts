import { once } from "node:events";
import { existsSync } from "node:fs";
import { connect } from "node:net";

import { findChromium } from "./chromium";
import { getServerExecutable } from "./paths";
import { runExecutable } from "./processes";
import { getRedisUrl } from "./service-urls";
import { SetupError } from "./setup-error";

function checkServerPackages(): void {
  if (!existsSync(getServerExecutable("raseed"))) {
    throw new SetupError(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
}

async function checkTesseract(): Promise<void> {
  const result = await runExecutable("tesseract", ["--list-langs"]).catch(
    () => null,
  );
  if (!result?.stdout.split("\n").includes("ara")) {
    throw new SetupError(
      "Tesseract with Arabic was not found: install tesseract-ocr and tesseract-ocr-ara (Homebrew: tesseract-lang).",
    );
  }
}

async function checkRedis(): Promise<void> {
  const { host, hostname, port } = new URL(getRedisUrl());
  const socket = connect(Number(port || 6379), hostname);
  try {
    await once(socket, "connect");
  } catch {
    throw new SetupError(
      `Redis is not reachable at ${host}: start it, or set REDIS_URL.`,
    );
  } finally {
    socket.destroy();
  }
}

export async function checkPrerequisites(): Promise<void> {
  checkServerPackages();
  findChromium();
  await checkTesseract();
  await checkRedis();
}
