import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AdvanceDetailScreen } from "@/components/advances/advance-detail-screen";

export default function AdvanceDetailRoute(): ReactElement {
  const { advanceId } = useLocalSearchParams<{ advanceId: string }>();
  return <AdvanceDetailScreen advanceId={advanceId} />;
}
