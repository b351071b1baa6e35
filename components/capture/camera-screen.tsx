import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActiveAdvanceGuard } from "@/components/capture/active-advance-guard";
import { usePermission } from "@/components/capture/use-permission";
import { Viewfinder } from "@/components/capture/viewfinder";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { EmptyState, LoadingState } from "@/components/ui/screen-states";
import { useAdvance } from "@/hooks/use-advances";
import { useServices } from "@/hooks/use-services";

export function CameraScreen({
  advanceId,
}: {
  advanceId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { camera, systemSettings } = useServices();
  const { data: advance } = useAdvance(advanceId);
  const { status, requestAccess } = usePermission(camera.permission);
  const [hasFailed, setHasFailed] = useState(false);

  if (advance?.status === "active" && status === "granted" && !hasFailed) {
    return (
      <Viewfinder advanceId={advanceId} onError={() => setHasFailed(true)} />
    );
  }
  return (
    <Screen
      header={<Header title={t("capture.camera.label")} leading="close" />}
    >
      <ScrollBody>
        <ActiveAdvanceGuard advanceId={advanceId}>
          {status === null && <LoadingState />}
          {status === "granted" && (
            <EmptyState
              icon="camera-off"
              tone="warning"
              title={t("capture.camera.failedTitle")}
              hint={t("capture.camera.failedHint")}
            >
              <Button
                label={t("common.tryAgain")}
                onPress={() => setHasFailed(false)}
              />
            </EmptyState>
          )}
          {(status === "denied" || status === "undetermined") && (
            <EmptyState
              icon="camera-off"
              tone="warning"
              title={t("capture.camera.deniedTitle")}
              hint={t("capture.camera.denied")}
            >
              {status === "denied" ? (
                <Button
                  label={t("capture.openSettings")}
                  onPress={() => void systemSettings.open()}
                />
              ) : (
                <Button
                  label={t("capture.camera.allow")}
                  onPress={requestAccess}
                />
              )}
            </EmptyState>
          )}
        </ActiveAdvanceGuard>
      </ScrollBody>
    </Screen>
  );
}
