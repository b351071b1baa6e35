import { execFileSync } from "node:child_process";

import { addCalendarDays, formatDateTime, isCalendarDate } from "@/libs/dates";

// A process reads its time zone and locale once, and Jest's `process.env` is a copy.
function evaluateInEnvironment(environment, expression) {
  return execFileSync(
    process.execPath,
    [
      "--require",
      "tsx/cjs",
      "--print",
      `const dates = require("./libs/dates.ts"); ${expression}`,
    ],
    { env: { ...process.env, ...environment }, encoding: "utf8" },
  ).trim();
}

test("at 01:00 in Riyadh, today is the local date although UTC is on the day before", () => {
  const today = evaluateInEnvironment(
    { TZ: "Asia/Riyadh" },
    `dates.toCalendarDate(Date.parse("2027-01-07T22:00:00Z"))`,
  );

  expect(today).toBe("2027-01-08");
});

test.each([
  [
    "passes through a date picker",
    `dates.toCalendarDate(dates.parseCalendarDate("2026-03-01"))`,
    "2026-03-01",
  ],
  ["is displayed", `dates.formatDate("2026-03-01", "en")`, "1 Mar 2026"],
])("1 March %s unchanged at UTC−8", (_action, expression, expected) => {
  expect(evaluateInEnvironment({ TZ: "America/Los_Angeles" }, expression)).toBe(
    expected,
  );
});

test("the ar-SA locale displays Gregorian dates in Western digits", () => {
  expect(
    evaluateInEnvironment(
      { LC_ALL: "ar_SA.UTF-8" },
      `dates.formatDate("2026-03-01", "ar")`,
    ),
  ).toBe("1 مارس 2026");
});

test.each([
  ["en", "8 Jan, 2:05 PM"],
  ["ar", "8 يناير، 2:05 م"],
])("formats a local time in %s", (language, expected) => {
  expect(
    formatDateTime(new Date(2027, 0, 8, 14, 5).toISOString(), language),
  ).toBe(expected);
});

test("adding days counts a leap day", () => {
  expect(addCalendarDays("2028-03-01", -365)).toBe("2027-03-02");
});

test.each([
  "2027-02-29",
  "2027-13-01",
  "2027-1-8",
  "20270108",
  "2027-01-08T00:00:00Z",
  "",
])("%j is not a calendar date", (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
