import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Advance } from "@/api/generated/types.gen";
import { Banner } from "@/components/ui/banner";
import { useQueueCounts } from "@/hooks/use-expenses";
import { useFormatters } from "@/hooks/use-formatters";
import { useSession } from "@/hooks/use-session";
import { useIsOnline, useSyncStatus } from "@/hooks/use-sync-status";

/** Shown offline, and while the server is slow or failing. */
export function LastSyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isOnline, isStale, lastSyncAt } = useSyncStatus();
  if (lastSyncAt === null || (isOnline && !isStale)) return null;
  return (
    <Banner
      tone="neutral"
      icon={isOnline ? "cloud-off" : "wifi-off"}
      title={t(isOnline ? "sync.delayed" : "sync.offline")}
      message={t("sync.lastSync", { time: formatDateTime(lastSyncAt) })}
    />
  );
}

export function SessionRenewalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isRenewalDue, expiresAt } = useSession();
  const isOnline = useIsOnline();
  if (!isRenewalDue || !expiresAt || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="key"
      title={t("auth.renewTitle", { date: formatDate(expiresAt) })}
      message={t("auth.renewHint")}
      onPress={() => router.navigate("/sign-in")}
    />
  );
}

/** Counts the unsent and failed receipts of all advances. */
export function OutboxBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { unsentCount = 0, failedCount = 0 } = useQueueCounts().data ?? {};
  const [title, message] = [
    failedCount > 0 && t("sync.failed", { count: failedCount }),
    unsentCount > 0 && t("sync.unsent", { count: unsentCount }),
  ].filter((line) => line !== false);
  if (!title) return null;
  return (
    <Banner
      tone={failedCount > 0 ? "danger" : "warning"}
      icon={failedCount > 0 ? "alert-circle" : "upload-cloud"}
      title={title}
      message={message}
      onPress={() => router.navigate("/queue")}
    />
  );
}

export function QueueBanner({
  advanceId,
}: {
  advanceId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const totalCount = useQueueCounts(advanceId).data?.totalCount;
  if (!totalCount) return null;
  return (
    <Banner
      tone="accent"
      icon="layers"
      title={t("advances.queueLink", { count: totalCount })}
      onPress={() =>
        router.navigate({ pathname: "/queue", params: { advanceId } })
      }
    />
  );
}

export function SettledBanner({
  advance,
}: {
  advance: Advance;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!advance.settledAt) return null;
  return (
    <Banner
      tone="neutral"
      icon="archive"
      title={
        advance.acceptedAt
          ? t("advances.settledOn", { date: formatDate(advance.settledAt) })
          : t("advances.withdrawn")
      }
      message={t("advances.readOnlyHint")}
    />
  );
}
