import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { Prompt } from "@/components/auth/prompt";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { LoadingState } from "@/components/ui/screen-states";
import { useIsBiometricEnrolled } from "@/hooks/use-biometrics";
import { useSettingsActions } from "@/hooks/use-settings-actions";

/** Either answer sets `wasBiometricOffered`, on which the route guard opens the Advances list. */
export function BiometricOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const isEnrolled = useIsBiometricEnrolled();
  const { saveSettings, enableBiometricUnlock } = useSettingsActions();

  function skipOffer(): void {
    saveSettings({ wasBiometricOffered: true });
  }

  const handleNotEnrolled = useEffectEvent(skipOffer);
  useEffect(() => {
    if (isEnrolled === false) handleNotEnrolled();
  }, [isEnrolled]);

  if (!isEnrolled) {
    return (
      <Screen background="sheet">
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Prompt
      icon="shield"
      title={t("auth.offerTitle")}
      hint={t("auth.offerHint")}
    >
      <Button label={t("auth.enable")} onPress={enableBiometricUnlock} />
      <Button variant="plain" label={t("auth.skip")} onPress={skipOffer} />
    </Prompt>
  );
}
