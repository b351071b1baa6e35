import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FONT_FAMILIES } from "@/components/ui/typography";
import { useLanguage } from "@/hooks/use-language";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { direction } = useLanguage();
  const { TabBar } = useServices();
  return (
    <TabBar
      tabs={[
        { name: "index", label: t("advances.title"), icon: "briefcase" },
        { name: "settings", label: t("settings.title"), icon: "settings" },
      ]}
      direction={direction}
      fontFamily={FONT_FAMILIES.semibold}
      colors={{
        background: colors.card,
        selected: colors.accent,
        unselected: colors.mutedText,
        indicator: colors.accentTint,
      }}
    />
  );
}
