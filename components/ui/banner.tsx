import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/hooks/use-announcement";
import { type Tone, TONE_ROLES, useTheme } from "@/hooks/use-theme";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
};

type BannerProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  /** Content below the message, such as a small button. */
  children?: ReactNode;
};

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === "danger" || tone === "warning" ? title : undefined);
  const { foreground, background } = TONE_ROLES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const summary = (
    <View style={styles.summary}>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <Text
          variant="calloutStrong"
          color={tone === "neutral" ? "text" : foreground}
        >
          {title}
        </Text>
        {message ? <Text variant="detail">{message}</Text> : null}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      <View accessible role="alert">
        {summary}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    gap: 8,
    borderRadius: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
