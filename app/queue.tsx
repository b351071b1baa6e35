import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueueScreen } from "@/components/capture/queue-screen";

export default function QueueRoute(): ReactElement {
  const { advanceId } = useLocalSearchParams<{ advanceId?: string }>();
  return <QueueScreen advanceId={advanceId} />;
}
