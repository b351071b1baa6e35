import { createScenario } from "./support/phone";

async function createPendingAdvance() {
  const scenario = await createScenario();
  const { id } = scenario.api.finance.assignAdvance();
  await scenario.phone.pullChanges();
  return {
    ...scenario,
    id,
    acceptTerms: () =>
      scenario.phone.engine.acceptTerms({ advanceId: id, termsVersion: 1 }),
  };
}

test("accepting the terms makes the advance active", async () => {
  const { phone, id, acceptTerms } = await createPendingAdvance();
  await acceptTerms();
  expect(await phone.getAdvance(id)).toMatchObject({ status: "active" });
});

test("accepting offline is refused", async () => {
  const { phone, acceptTerms } = await createPendingAdvance();
  await phone.setOnline(false);
  await expect(acceptTerms()).rejects.toMatchObject({ code: "offline" });
});

test("stale terms are refused after the new ones are stored", async () => {
  const { phone, api, id, acceptTerms } = await createPendingAdvance();
  api.finance.updateAdvance(id, { termsText: "New terms" });
  await expect(acceptTerms()).rejects.toMatchObject({ code: "stale_terms" });
  expect(await phone.getAdvance(id)).toMatchObject({
    termsText: "New terms",
    termsVersion: 2,
  });
});
