import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createFakeClock } from "@/dev/fakes/clock";
import {
  createFakeServices,
  type FakeServices,
} from "@/dev/testing/fake-services";
import { renderApp } from "@/dev/testing/render-app";
import { signIn } from "@/dev/testing/sign-in";
import { captureOffline, pressButton } from "@/dev/testing/user-actions";

const LAST_SYNC_MESSAGE = "Last synced 3 Mar, 9:41 AM";

let services: FakeServices;
let finance;
let employee;

beforeEach(async () => {
  services = await createFakeServices({
    clock: createFakeClock(new Date(2027, 2, 3, 9, 41).getTime()),
  });
  finance = services.api.finance;
  employee = finance.addEmployee();
});

async function openList() {
  await signIn(services, employee);
  return renderApp(services);
}

function findCard(name = /Al Narjis/) {
  return screen.findByRole("button", { name });
}

function assignAdvanceWithSpend() {
  finance.assignAdvance({
    status: "active",
    reference: "ADV-77",
    budgetMinor: 500_000,
    approvedMinor: 125_000,
    pendingMinor: 100_000,
  });
}

describe("cards", () => {
  test("an employee without advances sees the empty state", async () => {
    await openList();
    expect(
      await screen.findByText("No advances assigned to you"),
    ).toBeVisible();
  });

  test("a card shows the project, reference, remaining amount, spend and budget", async () => {
    assignAdvanceWithSpend();
    await openList();
    expect(await findCard()).toHaveTextContent(
      /Al Narjis.*ADV-77.*Remaining\s*SAR 3,750\.00.*Spent SAR 1,250\.00.*Budget SAR 5,000\.00/,
    );
  });

  test("an Arabic card isolates the English name and each amount", async () => {
    assignAdvanceWithSpend();
    await signIn(services, employee, { language: "ar" });
    await renderApp(services);
    expect(await findCard()).toHaveTextContent(
      /\u2068Al Narjis School Complex\u2069.*\u20663,750\.00\u2069 ر\.س/,
    );
  });

  test("the progress bar is approved spend divided by the budget", async () => {
    assignAdvanceWithSpend();
    await openList();
    expect(
      await screen.findByLabelText("Share of the budget spent"),
    ).toHaveAccessibilityValue({ now: 25 });
  });

  test.each([
    ["active", ""],
    ["pending_acceptance", "/terms"],
  ])(
    "the card of an advance that is %s opens /advances/:id%s",
    async (status, pathSuffix) => {
      const advance = finance.assignAdvance({ status });
      const app = await openList();
      await pressButton(/Al Narjis/);
      await screen.findByLabelText("Budget SAR 5,000.00");
      expect(app.getPathname()).toBe(`/advances/${advance.id}${pathSuffix}`);
    },
  );

  test("a new advance appears without a refresh", async () => {
    await openList();
    await screen.findByText("No advances assigned to you");
    finance.assignAdvance();
    expect(await findCard()).toBeVisible();
  });

  test("an empty list can be pulled to refresh", async () => {
    services.api.setSocketsAvailable(false);
    await openList();
    await screen.findByText("No advances assigned to you");
    finance.assignAdvance();
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    expect(await findCard()).toBeVisible();
  });
});

describe("filter", () => {
  beforeEach(async () => {
    finance.assignAdvance({ projectName: "Airport Road" });
    finance.assignAdvance({ status: "active" });
    finance.assignAdvance({ status: "active", projectName: "Pump Station" });
    await openList();
    await findCard();
  });

  test("each segment shows its count", () => {
    expect(
      screen.getByRole("tab", { name: "Awaiting acceptance (1)" }),
    ).toBeVisible();
    expect(screen.getByRole("tab", { name: "Active (2)" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Settled (0)" })).toBeVisible();
  });

  test("a segment lists only the advances of its status", async () => {
    fireEvent.press(screen.getByRole("tab", { name: /Awaiting/ }));
    await findCard(/Airport Road/);
    expect(screen.queryByText(/Pump Station/)).toBeNull();
  });

  test("an empty segment says what belongs in it", async () => {
    fireEvent.press(screen.getByRole("tab", { name: /Settled/ }));
    expect(await screen.findByText("No settled advances")).toBeVisible();
  });
});

test("a failed first sync offers a retry instead of the empty state", async () => {
  finance.assignAdvance();
  services.api.setFault("GET /advances", "network_error");
  await openList();
  await screen.findByText("Your advances could not be loaded");
  services.api.setFault("GET /advances", null);
  await pressButton("Try again");
  expect(await findCard()).toBeVisible();
});

test("the segments show no count before the first sync", async () => {
  services.api.setFault("GET /advances", "network_error");
  await openList();
  expect(await screen.findByRole("tab", { name: "Active (–)" })).toBeVisible();
});

describe("banners", () => {
  let advance;

  beforeEach(async () => {
    advance = finance.assignAdvance({ status: "active" });
    await signIn(services, employee);
    services.clock.advanceBy(60 * 60_000);
  });

  test("offline, the cached list shows with the time of the last sync", async () => {
    services.network.setOnline(false);
    await renderApp(services);
    expect(await findCard()).toBeVisible();
    expect(screen.getByText(LAST_SYNC_MESSAGE)).toBeVisible();
  });

  test("a failed call shows the time of the last sync", async () => {
    services.api.setFault("GET /advances", "network_error");
    await renderApp(services);
    expect(await screen.findByText(LAST_SYNC_MESSAGE)).toBeVisible();
  });

  test("a slow call shows the time of the last sync until it ends", async () => {
    const resumeRoute = services.api.pauseRoute("GET /advances");
    await renderApp(services);
    await findCard();
    act(() => services.clock.advanceBy(8_000));
    await screen.findByText(LAST_SYNC_MESSAGE);
    resumeRoute();
    await waitFor(() => expect(screen.queryByText(/Last synced/)).toBeNull());
  });

  test("the count of unsent receipts leads to the queue", async () => {
    await captureOffline(services, advance.id, 2);
    const app = await renderApp(services);
    await pressButton("2 receipts waiting to send");
    await waitFor(() => expect(app.getPathname()).toBe("/queue"));
  });

  test("a refused upload is counted as failed", async () => {
    services.api.setFileResult("receipt.jpg", {
      uploadError: "unreadable_file",
    });
    await captureOffline(services, advance.id, 1);
    services.network.setOnline(true);
    await renderApp(services);
    expect(await screen.findByText("1 receipt failed")).toBeVisible();
  });
});
