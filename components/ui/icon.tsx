import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "@/hooks/use-language";
import {
  type ColorRole,
  type Tone,
  TONE_ROLES,
  useTheme,
} from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof Feather>["name"];

const DIRECTIONAL_ICON_PATTERN =
  /-left|-right|^(log-in|log-out|send|list|external-link)$/;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** A decorative icon. Pass the left-to-right `name`: directional icons are mirrored in Arabic. */
export function Icon({
  name,
  size = 18,
  color = "text",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLanguage();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
}

type IconCircleProps = { name: IconName; tone?: Tone; size?: number };

export function IconCircle({
  name,
  tone = "accent",
  size = 36,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={name} size={Math.min(size / 2, 36)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { alignItems: "center", justifyContent: "center" },
});
