import { createServer } from "node:http";

import { expect } from "@playwright/test";
import serveStatic from "sirv";

import {
  API_URL_STORAGE_KEY,
  SWITCHES_STORAGE_KEY,
} from "@/dev/browser/device-api";
import { seedEmployee, type AdvanceSeed } from "@/dev/seed/seed-employee";
import { ENGLISH_TERMS } from "@/dev/seed/terms";
import { listenOnLoopback } from "@/dev/stack/message-sink";

import { AppPage } from "./app-page";
import { PREVIEW_DIRECTORY } from "./preview-directory";
import { createUniqueId, serverTest } from "./server-fixture";

export const PROJECT_NAME = "Ring Road Bridge";

type AdvanceOverrides = Partial<AdvanceSeed> & { employeeNo?: string };
type TestEmployee = {
  employeeNo: string;
  email: string;
  advanceId: string;
  expenseIds: string[];
};

type Fixtures = {
  /** A fresh installation, on the Sign-in screen. */
  app: AppPage;
  /** Adds an employee with one advance: by default active, of SAR 5,000.00. */
  addEmployee: (advance?: AdvanceOverrides) => Promise<TestEmployee>;
  /** Adds such an employee, signs in and taps the advance's card. */
  openAdvance: (advance?: AdvanceOverrides) => Promise<TestEmployee>;
};

export const test = serverTest.extend<Fixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const httpServer = createServer(
        serveStatic(PREVIEW_DIRECTORY, { single: true }),
      );
      await provide(`http://127.0.0.1:${await listenOnLoopback(httpServer)}`);
      httpServer.close();
    },
    { scope: "worker" },
  ],

  storageState: async ({ previewUrl, server }, provide) => {
    const localStorage = [
      { name: API_URL_STORAGE_KEY, value: server.apiUrl },
      { name: SWITCHES_STORAGE_KEY, value: '{"isPanelHidden":true}' },
    ];
    await provide({
      cookies: [],
      origins: [{ origin: previewUrl, localStorage }],
    });
  },

  app: async ({ page, previewUrl, server, locale }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.goto(previewUrl);
    await provide(
      new AppPage(
        page,
        server.messageSink,
        locale.startsWith("ar") ? "ar" : "en",
      ),
    );
    expect(pageErrors).toEqual([]);
  },

  addEmployee: async ({ server, browser }, provide) => {
    await provide(
      async ({ employeeNo = createUniqueId(), ...overrides } = {}) => {
        const email = `sara${employeeNo}@example.com`;
        const advance: AdvanceSeed = {
          reference: `ADV-${createUniqueId()}`,
          projectName: PROJECT_NAME,
          budgetMinor: 500_000,
          termsText: ENGLISH_TERMS,
          status: "active",
          ...overrides,
        };
        const [seededAdvance] = await seedEmployee(
          { ...server, browser },
          {
            employee: { employeeNo, email, fullName: "Sara Nasser" },
            advances: [advance],
          },
        );
        return { employeeNo, email, ...seededAdvance };
      },
    );
  },

  openAdvance: async ({ app, addEmployee }, provide) => {
    await provide(async (overrides) => {
      const employee = await addEmployee(overrides);
      await app.signIn(employee.email);
      await app.selectTab(`advances.status.${overrides?.status ?? "active"}`);
      await app.getRows(overrides?.projectName ?? PROJECT_NAME).click();
      return employee;
    });
  },
});
