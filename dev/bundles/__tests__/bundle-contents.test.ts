import { TraceMap } from "@jridgewell/trace-mapping";

import {
  findDevPaths,
  getSourceGroup,
  measureSourceGroups,
} from "../bundle-contents";

test.each([
  ["/node_modules/axios/dist/esm/axios.js", "axios"],
  ["/node_modules/@expo/ui/src/index.ts", "@expo/ui"],
  ["/node_modules/expo/node_modules/semver/index.js", "semver"],
  ["/components/ui/button.tsx", "components/"],
  ["/index.tsx", "(other)"],
])("the group of %s is %s", (sourcePath, expectedGroup) => {
  expect(getSourceGroup(sourcePath)).toBe(expectedGroup);
});

test("findDevPaths reports the project's dev directory and no package's", () => {
  const sourcePaths = [
    "/dev/fakes/camera.ts",
    "/device/camera.ts",
    "/node_modules/expo/src/dev/menu.ts",
  ];

  expect(findDevPaths(sourcePaths)).toEqual(["/dev/fakes/camera.ts"]);
});

test("measureSourceGroups attributes each range to the source that starts it", () => {
  const sourceMap = new TraceMap({
    version: 3,
    names: [],
    sources: ["/libs/money.ts", "/node_modules/axios/index.js"],
    mappings: [[[0, 0, 0, 0], [10, 1, 0, 0], [40, 0, 1, 0], [45]]],
  });

  expect(Object.fromEntries(measureSourceGroups(sourceMap))).toEqual({
    "libs/": 15,
    axios: 30,
  });
});
