import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddReceiptsScreen } from "@/components/capture/add-receipts-screen";

export default function AddReceiptsRoute(): ReactElement {
  const { advanceId } = useLocalSearchParams<{ advanceId: string }>();
  return <AddReceiptsScreen advanceId={advanceId} />;
}
