import { expect } from "@playwright/test";

import { describeContract, getResult, test } from "./fixtures";

function requestCode(api, identifier) {
  return getResult(api.httpClient.post("/auth/code", { identifier }));
}

function verifyCode(api, identifier, code) {
  return getResult(api.httpClient.post("/auth/verify", { identifier, code }));
}

function waitForSocketEvent(api, token) {
  return new Promise((resolve) => {
    const socket = api.createSocket("/events", {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage(text) {
        resolve(JSON.parse(text));
        socket.close();
      },
      onClose: (closeCode) => resolve({ closeCode }),
    });
  });
}

describeContract(() => {
  test("an unknown identifier is not an employee", async ({ api }) => {
    expect(await requestCode(api, "visitor@example.com")).toMatchObject([
      403,
      { code: "not_employee" },
    ]);
  });

  test("a code request names its channel and resend delay", async ({
    api,
    employee,
  }) => {
    expect(await requestCode(api, employee.email)).toEqual([
      200,
      { channel: "email", resendAfterSeconds: 60 },
    ]);
  });

  test("an immediate resend is refused", async ({ api, employee }) => {
    await requestCode(api, employee.email);

    expect(await requestCode(api, employee.email)).toMatchObject([
      429,
      { code: "resend_too_soon", retryAfterSeconds: expect.any(Number) },
    ]);
  });

  test("a code works once", async ({ api, employee }) => {
    await requestCode(api, employee.email);
    const code = api.getSignInCode(employee.email);

    expect(await verifyCode(api, employee.email, code)).toMatchObject([
      200,
      { employee },
    ]);
    expect(await verifyCode(api, employee.email, code)).toMatchObject([
      400,
      { code: "invalid_code" },
    ]);
  });

  test("the fifth wrong code locks sign-in", async ({ api, employee }) => {
    await requestCode(api, employee.email);
    const wrongCode =
      api.getSignInCode(employee.email) === "000000" ? "111111" : "000000";

    const errorCodes = [];
    for (let attempt = 1; attempt <= 5; attempt++) {
      const [, error] = await verifyCode(api, employee.email, wrongCode);
      errorCodes.push(error.code);
    }

    expect(errorCodes).toEqual([...Array(4).fill("invalid_code"), "locked"]);
  });

  test("logout ends the session", async ({ client }) => {
    expect(await getResult(client.post("/auth/logout"))).toEqual([204, ""]);
    expect(await getResult(client.get("/me"))).toMatchObject([
      401,
      { code: "unauthorized" },
    ]);
  });

  test("preferences are stored", async ({ client }) => {
    await client.patch("/me", { locale: "ar" });

    expect(await getResult(client.get("/me"))).toMatchObject([
      200,
      { locale: "ar", biometricEnabled: false },
    ]);
  });

  test("a subscribed socket receives a first event", async ({ api, token }) => {
    expect(await waitForSocketEvent(api, token)).toEqual({ type: "changed" });
  });

  test("a socket with an invalid token is closed", async ({ api }) => {
    expect(await waitForSocketEvent(api, "invalid")).toEqual({
      closeCode: 4401,
    });
  });
});
