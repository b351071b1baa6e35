import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TermsScreen } from "@/components/advances/terms-screen";

export default function TermsRoute(): ReactElement {
  const { advanceId } = useLocalSearchParams<{ advanceId: string }>();
  return <TermsScreen advanceId={advanceId} />;
}
