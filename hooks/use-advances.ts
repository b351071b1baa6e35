import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Advance, AdvanceStatus } from "@/api/generated/types.gen";
import { countAdvances, findAdvance, listAdvances } from "@/db/advances";
import type { TermsAcceptance } from "@/sync/accept-terms";

import {
  useDatabaseQuery,
  usePagedQuery,
  type PagedResult,
} from "./use-database-query";
import { useSyncEngine } from "./use-sync-engine";

export function useAdvances(status: AdvanceStatus): PagedResult<Advance[]> {
  return usePagedQuery({
    queryKey: ["advances", "list", status],
    readRows: (executor, limit) => listAdvances(executor, status, limit),
    countRows: (advances) => advances.length,
  });
}

export function useAdvanceCounts(): UseQueryResult<
  Record<AdvanceStatus, number>
> {
  return useDatabaseQuery(["advances", "counts"], countAdvances);
}

export function useActiveAdvances(): UseQueryResult<Advance[]> {
  return useDatabaseQuery(["advances", "active"], (executor) =>
    listAdvances(executor, "active"),
  );
}

export function useAdvance(advanceId: string): UseQueryResult<Advance | null> {
  return useDatabaseQuery(["advances", "detail", advanceId], (executor) =>
    findAdvance(executor, advanceId),
  );
}

export function useAcceptTerms(): UseMutationResult<
  void,
  Error,
  TermsAcceptance
> {
  return useMutation({ mutationFn: useSyncEngine().acceptTerms });
}
