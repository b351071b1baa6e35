import { execFileSync } from "node:child_process";

import { ROOT_DIRECTORY } from "@/dev/stack/paths";

function getReleaseCacheVersion(apiUrl) {
  return execFileSync(
    process.execPath,
    ["--print", 'require("./metro.config").cacheVersion'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      encoding: "utf8",
    },
  );
}

test("releases for different servers do not share Metro's cache", () => {
  expect(getReleaseCacheVersion("http://127.0.0.1:8000")).not.toBe(
    getReleaseCacheVersion("http://127.0.0.1:8001"),
  );
});
