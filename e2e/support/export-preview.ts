import { existsSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { writeSampleReceipts } from "@/dev/samples/render-receipt";
import { EXPO_ENVIRONMENT } from "@/dev/stack/metro";
import { getNodeExecutable } from "@/dev/stack/paths";
import { runExecutable } from "@/dev/stack/processes";

import { PREVIEW_DIRECTORY } from "./preview-directory";

test("the dev entry exports as a static site", async () => {
  test.slow();
  await writeSampleReceipts();

  await runExecutable(
    getNodeExecutable("expo"),
    ["export", "--platform=web", "--no-minify"],
    { cwd: "dev", env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );

  expect(existsSync(`${PREVIEW_DIRECTORY}/index.html`)).toBe(true);
});
