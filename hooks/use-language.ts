import { useTranslation } from "react-i18next";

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
