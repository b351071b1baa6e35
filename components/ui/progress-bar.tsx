import * as Progress from "@rn-primitives/progress";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/use-theme";

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  label: string;
};

/** Fills from the start edge, so it is mirrored in a right-to-left layout. */
export function ProgressBar({
  fraction,
  label,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <Progress.Root
      aria-label={label}
      value={Math.round(percent)}
      style={{
        ...styles.track,
        backgroundColor: colors.track,
      }}
    >
      <Progress.Indicator
        style={{
          ...styles.indicator,
          width: `${percent}%`,
          backgroundColor: colors.accent,
        }}
      />
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
  },
  indicator: { borderRadius: 3 },
});
