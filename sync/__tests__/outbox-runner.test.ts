import {
  createFields,
  createScenario,
  DAY_MS,
  SERVER_ERROR,
  waitUntilIdle,
} from "./support/phone";

test.each([
  ["uploads", /documents/],
  ["extractions", /extract/],
])("at most three %s are in flight", async (_name, pattern) => {
  const { phone, advanceId } = await createScenario();
  phone.link.holdRequests(pattern);
  for (let index = 0; index < 5; index++) await phone.captureReceipt(advanceId);
  expect(phone.link.listHeldRequests()).toHaveLength(3);
});

test("an expense has one request in flight", async () => {
  const { phone, advanceId } = await createScenario();
  const id = await phone.captureReceipt(advanceId);
  phone.link.holdRequests(/expenses/);
  await phone.saveExpense(id, createFields(100));
  await phone.submitExpense(id, createFields(200));
  expect(phone.link.listHeldRequests()).toMatchObject([
    { name: `PUT /expenses/${id}` },
  ]);
});

test("a save waits for the upload of its expense", async () => {
  const { phone, api, advanceId, listRequests } = await createScenario();
  api.setFault("POST /documents", SERVER_ERROR);
  await phone.saveExpense(
    await phone.captureReceipt(advanceId),
    createFields(100),
  );
  expect(listRequests("PUT /expenses/:id")).toEqual([]);
});

test("a save does not wait for the retries of an extraction", async () => {
  const { phone, api, advanceId } = await createScenario();
  api.setFault("POST /expenses/:id/extract", SERVER_ERROR);
  await phone.saveExpense(
    await phone.captureReceipt(advanceId),
    createFields(100),
  );
  expect(api.listExpenses()).toMatchObject([{ totalMinor: 100 }]);
});

test("the response to a replaced save is ignored", async () => {
  const { phone, advanceId } = await createScenario();
  const id = await phone.captureReceipt(advanceId);
  phone.link.holdRequests(/PUT/);
  await phone.saveExpense(id, createFields(100));
  await phone.saveExpense(id, createFields(200));
  await phone.link.listHeldRequests()[0].deliverResponse();
  await waitUntilIdle();
  expect(await phone.getExpense(id)).toMatchObject({
    fields: { totalMinor: 200 },
  });
});

test("a delete aborts the running upload", async () => {
  const { phone, advanceId } = await createScenario();
  phone.link.holdRequests(/documents/);
  await phone.deleteExpense(await phone.captureReceipt(advanceId));
  expect(phone.link.listHeldRequests()).toEqual([]);
});

test("retries follow after 5 s, 30 s, 2 min and 10 min", async () => {
  const { phone, api, advanceId, advanceClock, listRequests } =
    await createScenario();
  api.setFault("POST /documents", SERVER_ERROR);
  await phone.captureReceipt(advanceId);

  for (const [retryIndex, delayMs] of [
    5_000, 30_000, 120_000, 600_000,
  ].entries()) {
    await advanceClock(delayMs - 1);
    expect(listRequests("POST /documents")).toHaveLength(retryIndex + 1);
    await advanceClock(1);
    expect(listRequests("POST /documents")).toHaveLength(retryIndex + 2);
  }
});

test("after four retries the expense is failed, and no request follows", async () => {
  const { phone, api, advanceId, advanceClock, exhaustRetries, listRequests } =
    await createScenario();
  api.setFault("POST /documents", SERVER_ERROR);
  const id = await phone.captureReceipt(advanceId);
  await exhaustRetries();
  await advanceClock(DAY_MS);
  await phone.restartApp();
  expect(listRequests("POST /documents")).toHaveLength(5);
  expect(await phone.getExpense(id)).toMatchObject({
    status: "failed",
    failure: { code: "service_unavailable" },
  });
});

test("going offline during a request uses no attempt", async () => {
  const { phone, advanceId, advanceClock } = await createScenario();
  phone.link.holdRequests(/documents/);
  await phone.captureReceipt(advanceId);
  await phone.setOnline(false);
  await advanceClock(DAY_MS);
  expect(await phone.listItems()).toMatchObject([
    { status: "pending", attempts: 0 },
  ]);
});

test("setting the phone's clock back does not delay a retry", async () => {
  const { phone, api, clock, advanceId, advanceClock } = await createScenario();
  api.setFault("POST /documents", SERVER_ERROR);
  const id = await phone.captureReceipt(advanceId);
  api.setFault("POST /documents", null);
  clock.setTime(clock.now() - DAY_MS);
  await advanceClock(5_000);
  expect(await phone.getExpense(id)).toMatchObject({ status: "review" });
});

test("a request whose response cannot be stored is repeated after 30 s", async () => {
  const { phone, advanceId, advanceClock, listRequests } =
    await createScenario();
  const id = await phone.captureReceipt(advanceId);
  await phone.setOnline(false);
  await phone.saveExpense(id, createFields(100));
  phone.sqlFaults.beforeStatement = async (sql) => {
    if (sql.startsWith("insert")) throw new Error("database or disk is full");
  };
  await phone.setOnline(true);
  expect(listRequests("PUT /expenses/:id")).toHaveLength(1);

  phone.sqlFaults.beforeStatement = null;
  await advanceClock(30_000);
  expect(await phone.listItems()).toEqual([]);
});
