import type { ReactElement } from "react";
import { toast, Toaster } from "sonner-native";

import { Icon } from "@/components/ui/icon";
import {
  MAX_FONT_SCALE,
  START_TEXT_ALIGN,
  TEXT_STYLES,
} from "@/components/ui/typography";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useLanguage } from "@/hooks/use-language";
import { useNoticeListener } from "@/hooks/use-sync-status";
import { useTheme } from "@/hooks/use-theme";

/** Renders every `toast()` call, and turns the sync engine's notices into toasts. */
export function Toasts(): ReactElement {
  const { colors, isDark } = useTheme();
  const { direction } = useLanguage();
  const getErrorMessage = useErrorMessage();
  const alignment = {
    textAlign: START_TEXT_ALIGN,
    writingDirection: direction,
  };

  useNoticeListener((notice) => toast.warning(getErrorMessage(notice)));

  return (
    <Toaster
      position="top-center"
      theme={isDark ? "dark" : "light"}
      visibleToasts={1}
      duration={3000}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon name="check-circle" size={20} color="success" />,
        warning: <Icon name="alert-triangle" size={20} color="warning" />,
        error: <Icon name="alert-circle" size={20} color="danger" />,
        info: <Icon name="info" size={20} color="accent" />,
      }}
      toastOptions={{
        style: { backgroundColor: isDark ? colors.fill : colors.card },
        titleStyle: {
          ...TEXT_STYLES.calloutStrong,
          ...alignment,
          fontWeight: "normal",
          color: colors.text,
        },
        descriptionStyle: {
          ...TEXT_STYLES.detail,
          ...alignment,
          color: colors.mutedText,
        },
      }}
    />
  );
}
