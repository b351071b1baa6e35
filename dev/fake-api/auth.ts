import { randomInt, randomUUID } from "node:crypto";

import type {
  Session,
  SignInCodeDelivery,
  VerifyCodeRequest,
} from "@/api/generated/types.gen";

import { FakeApiError, type Account, type Store } from "./store";

const RESEND_DELAY_MS = 60_000;
const LOCK_DURATION_MS = 15 * 60_000;
const SESSION_DURATION_MS = 30 * 24 * 60 * 60_000;
const MAX_FAILURE_COUNT = 5;

export function findAccount(
  store: Store,
  identifier: string,
): Account | undefined {
  const key = identifier.replace(/\s/g, "").toLowerCase();
  return store.accounts.find(({ employee }) =>
    [employee.email, employee.phone].includes(key),
  );
}

function refuseUntil(
  store: Store,
  endMs: number,
  code: "locked" | "resend_too_soon",
): void {
  const retryAfterSeconds = Math.ceil((endMs - store.clock.now()) / 1000);
  if (retryAfterSeconds > 0)
    throw new FakeApiError(429, code, { retryAfterSeconds });
}

export function requestCode(
  store: Store,
  identifier: string,
): SignInCodeDelivery {
  const signIn = findAccount(store, identifier)?.signIn;
  if (!signIn) throw new FakeApiError(403, "not_employee");
  refuseUntil(store, signIn.unlockAtMs, "locked");
  refuseUntil(store, signIn.resendAtMs, "resend_too_soon");
  signIn.code = String(randomInt(100_000, 1_000_000));
  signIn.resendAtMs = store.clock.now() + RESEND_DELAY_MS;
  return {
    channel: identifier.includes("@") ? "email" : "sms",
    resendAfterSeconds: RESEND_DELAY_MS / 1000,
  };
}

export function verifyCode(
  store: Store,
  { identifier, code }: VerifyCodeRequest,
): Session {
  const account = findAccount(store, identifier);
  if (!account) throw new FakeApiError(400, "invalid_code");
  const { signIn } = account;
  refuseUntil(store, signIn.unlockAtMs, "locked");

  if (code !== signIn.code) {
    if (signIn.code) signIn.failureCount += 1;
    if (signIn.failureCount === MAX_FAILURE_COUNT) {
      const unlockAtMs = store.clock.now() + LOCK_DURATION_MS;
      account.signIn = { ...createSignInState(), unlockAtMs };
      refuseUntil(store, unlockAtMs, "locked");
    }
    throw new FakeApiError(400, "invalid_code");
  }

  account.signIn = createSignInState();
  const token = randomUUID();
  const expiresAtMs = store.clock.now() + SESSION_DURATION_MS;
  store.sessionsByToken.set(token, { account, expiresAtMs });
  return {
    token,
    expiresAt: new Date(expiresAtMs).toISOString(),
    employee: account.employee,
  };
}

export function createSignInState(): Account["signIn"] {
  return { code: null, resendAtMs: 0, failureCount: 0, unlockAtMs: 0 };
}

export function findSessionAccount(
  store: Store,
  token: string,
): Account | undefined {
  const session = store.sessionsByToken.get(token);
  return session && session.expiresAtMs > store.clock.now()
    ? session.account
    : undefined;
}
