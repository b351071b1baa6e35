import { expect } from "@playwright/test";

import { test as appTest } from "../support/app-fixture";

const TRANSITION_MS = 600;

export const test = appTest.extend<{
  takeScreenshot: (name: string) => Promise<void>;
}>({
  takeScreenshot: async ({ app, page, locale, colorScheme }, provide) => {
    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_MS);
      if (!name.endsWith("-loading")) {
        await expect(
          page
            .getByLabel(app.translate("common.loading"))
            .filter({ visible: true }),
        ).toHaveCount(0);
      }
      await page.screenshot({
        path: `screenshots/${name}.${locale}.${colorScheme}.png`,
      });
    });
  },
});

/** Declares the same tests for each language and theme. */
export function describeAppearances(declareTests) {
  for (const locale of ["ar", "en"]) {
    for (const colorScheme of ["light", "dark"] as const) {
      test.describe(`${locale} ${colorScheme}`, () => {
        test.use({ locale, colorScheme });
        declareTests();
      });
    }
  }
}
