import { ApiError } from "@/api/errors";
import { storeAdvances } from "@/db/advances";

import type { SessionSync } from "./session-sync";

export type TermsAcceptance = { advanceId: string; termsVersion: number };

/** Needs a connection. If the advance changed on the server, rejects after storing that change. */
export async function acceptTerms(
  { context, pull }: SessionSync,
  { advanceId, termsVersion }: TermsAcceptance,
): Promise<void> {
  const { api, database, isOnline, signal, callbacks } = context;
  if (!isOnline()) throw new ApiError("offline");

  try {
    const advance = await api.acceptTerms(advanceId, termsVersion);
    await database.write(async (executor) => {
      if (!signal.aborted) await storeAdvances(executor, [advance]);
    });
    callbacks.onDataChange();
  } catch (error) {
    if (error instanceof ApiError && error.status === 409) await pull();
    throw error;
  }
}
