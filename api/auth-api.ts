import type { Session, SignInCodeDelivery } from "@/api/generated/types.gen";
import type { Language } from "@/locales/i18n";

import { expectProperty, sendRequest, type Transport } from "./request";

export async function requestSignInCode(
  transport: Transport,
  identifier: string,
  locale: Language,
): Promise<SignInCodeDelivery> {
  const response = await sendRequest<SignInCodeDelivery>(transport, {
    method: "POST",
    url: "/auth/code",
    data: { identifier, locale },
    isExpectedResponse:
      expectProperty<SignInCodeDelivery>("resendAfterSeconds"),
  });
  return response.data;
}

export async function verifySignInCode(
  transport: Transport,
  identifier: string,
  code: string,
): Promise<Session> {
  const response = await sendRequest<Session>(transport, {
    method: "POST",
    url: "/auth/verify",
    data: { identifier, code },
    isExpectedResponse: expectProperty<Session>("employee"),
  });
  return response.data;
}

export async function revokeSession(
  transport: Transport,
  token: string,
): Promise<void> {
  await sendRequest(transport, {
    method: "POST",
    url: "/auth/logout",
    headers: { Authorization: `Bearer ${token}` },
    isExpectedResponse: ({ status }) => status === 204,
  });
}
