import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import type { Direction } from "@/device/layout-direction";
import { useServices } from "@/hooks/use-services";
import type { Language } from "@/locales/i18n";

export const DIRECTIONS: Record<Language, Direction> = { ar: "rtl", en: "ltr" };

type ActiveLanguage = {
  language: Language;
  direction: Direction;
  isRtl: boolean;
};

export function useLanguage(): ActiveLanguage {
  const { i18n } = useTranslation();
  const language = i18n.language === "ar" ? "ar" : "en";
  const direction = DIRECTIONS[language];
  return { language, direction, isRtl: direction === "rtl" };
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
