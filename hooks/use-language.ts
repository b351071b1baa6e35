import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-services";
import type { Language } from "@/locales/i18n";

type ActiveLanguage = {
  language: Language;
  direction: "ltr" | "rtl";
  isRtl: boolean;
};

export function useLanguage(): ActiveLanguage {
  const { i18n } = useTranslation();
  return i18n.language === "ar"
    ? { language: "ar", direction: "rtl", isRtl: true }
    : { language: "en", direction: "ltr", isRtl: false };
}

/** Returns the first supported language among the device's, else English. */
export function useDeviceLanguage(): Language {
  const { appState, getDeviceLanguages } = useServices();
  // Android keeps the app running while its language is changed in the system settings.
  return useSyncExternalStore(
    appState.subscribe,
    () =>
      getDeviceLanguages().find((code) => code === "ar" || code === "en") ??
      "en",
  );
}
