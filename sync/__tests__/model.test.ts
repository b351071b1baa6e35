import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  nat,
  noBias,
  oneof,
  record,
} from "fast-check";

import {
  checkConvergence,
  checkLocalIntents,
  checkQueuedSubmits,
  createModel,
  type Model,
} from "./support/model";
import { reconnectPhone, STEPS } from "./support/model-steps";
import { waitUntilIdle } from "./support/phone";

const SEQUENCE_COUNT = Number(process.env.SYNC_MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 10_000;

const stepArbitrary = record({
  name: oneof(
    ...Object.entries(STEPS).map(([name, [weight]]) => ({
      arbitrary: constant(name),
      weight,
    })),
  ),
  phoneIndex: nat(1),
  choice: nat(9_999),
});

async function reconnectAndRetry({ phones, advanceClock }: Model) {
  for (const phone of phones) {
    phone.link.holdRequests(null);
    for (const request of phone.link.listHeldRequests())
      await request.deliverResponse();
    await phone.pullChanges();
    await reconnectPhone(phone);
    await phone.retryAllExpenses();
  }
  await advanceClock(600_000);
  for (const phone of [...phones, phones[0]]) await phone.pullChanges();
}

test(
  "no sequence of actions and faults loses or repeats a receipt, a typed value or an amount",
  async () => {
    const property = asyncProperty(
      array(boolean(), { minLength: 1, maxLength: 2 }),
      noBias(array(stepArbitrary, { maxLength: 80, size: "max" })),
      async (socketsByPhone, steps) => {
        const model = await createModel(socketsByPhone);
        try {
          for (const { name, phoneIndex, choice } of steps) {
            const phone = model.phones[phoneIndex % model.phones.length];
            const [, runStep] = STEPS[name];
            const { dataChangeCount } = phone.reported;
            await runStep(model, phone, choice);
            await waitUntilIdle();
            if (phone.reported.dataChangeCount === dataChangeCount) continue;
            await checkLocalIntents(model, phone);
            await checkQueuedSubmits(model, phone);
          }
          await reconnectAndRetry(model);
          for (const phone of model.phones)
            await checkLocalIntents(model, phone);
          await checkConvergence(model);
        } finally {
          for (const phone of model.phones) {
            phone.engine.stop();
            phone.sqlConnection.close();
          }
        }
      },
    );
    await assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
