import { createScenario } from "./support/phone";

describe("while the system wrongly reports no network", () => {
  async function createQueuedReceipt() {
    const scenario = await createScenario();
    await scenario.phone.setOnline(false);
    const id = await scenario.phone.captureReceipt(scenario.advanceId);
    await scenario.advanceClock(30_000);
    scenario.phone.link.restoreConnection();
    return { ...scenario, id };
  }

  test("a queued receipt is sent within 30 s", async () => {
    const { phone, id, advanceClock } = await createQueuedReceipt();
    await advanceClock(30_000);
    expect(await phone.getExpense(id)).toMatchObject({ status: "review" });
  });

  test("a refresh reports the phone as online", async () => {
    const { phone } = await createQueuedReceipt();
    await phone.pullChanges();
    expect(phone.reported.status.isOnline).toBe(true);
  });

  test("a failing upload is repeated only once per pull", async () => {
    const { phone, api, listRequests } = await createQueuedReceipt();
    api.setFault("POST /documents", "network_error");
    await phone.pullChanges();
    expect(listRequests("POST /documents")).toHaveLength(1);
  });

  test("no request is made in the background", async () => {
    const { phone, api, advanceClock } = await createQueuedReceipt();
    await phone.setForeground(false);
    api.requests.length = 0;
    await advanceClock(60_000);
    expect(api.requests).toEqual([]);
  });
});

test("an outdated online state after the offline event uses no attempt", async () => {
  const { phone, advanceId } = await createScenario();
  phone.link.holdRequests(/documents/);
  await phone.captureReceipt(advanceId);
  jest.spyOn(phone.network, "isOnline").mockResolvedValue(true);
  await phone.setOnline(false);
  expect(await phone.listItems()).toMatchObject([{ attempts: 0 }]);
});

test("a request that fails before the offline event uses no attempt", async () => {
  const { phone, api, advanceId } = await createScenario();
  jest.spyOn(phone.network, "isOnline").mockResolvedValue(false);
  api.setFault("POST /documents", "network_error");
  await phone.captureReceipt(advanceId);
  expect(await phone.listItems()).toMatchObject([{ attempts: 0 }]);
});
