import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { type Tone, TONE_ROLES, useTheme } from "@/hooks/use-theme";

type RowGroupProps = {
  title?: string;
  footnote?: string;
  role?: "radiogroup";
  children: ReactNode;
};

/** An inset section of `Row` elements with separators. */
export function RowGroup({
  title,
  footnote,
  role,
  children,
}: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="mutedText"
          style={styles.inset}
        >
          {title}
        </Text>
      ) : null}
      <View
        role={role}
        aria-label={role && title}
        style={[styles.rows, { backgroundColor: colors.card }]}
      >
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View
                style={[
                  styles.separator,
                  styles.inset,
                  { backgroundColor: colors.separator },
                ]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="detail" color="mutedText" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

type RowProps = AccessibilityProps & {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function Row({
  label,
  detail,
  icon,
  tone = "accent",
  trailing,
  onPress,
  disabled,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[disabled ? "neutral" : tone];
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <Text color={disabled || tone === "danger" ? foreground : "text"}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="mutedText">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  inset: { marginHorizontal: 16 },
  rows: { borderRadius: 16, borderCurve: "continuous" },
  separator: { height: StyleSheet.hairlineWidth },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  tile: {
    width: 32,
    height: 32,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1 },
});
