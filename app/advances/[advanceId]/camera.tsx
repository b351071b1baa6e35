import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CameraScreen } from "@/components/capture/camera-screen";

export default function CameraRoute(): ReactElement {
  const { advanceId } = useLocalSearchParams<{ advanceId: string }>();
  return <CameraScreen advanceId={advanceId} />;
}
