import type { ReactElement, ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_MARGIN, useTheme } from "@/hooks/use-theme";

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Actions that stay visible above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** `page` is behind cards; `sheet` is behind forms. */
  background?: "page" | "sheet";
};

/** A stacked screen, clear of the system bars and the keyboard. */
export function Screen({
  children,
  header,
  footer,
  background = "page",
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.separator }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The root of a tab. The tab bar handles the bottom inset, on iOS through a
 * scroll view with `contentInsetAdjustmentBehavior="automatic"`.
 */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top },
      ]}
    >
      {children}
    </View>
  );
}

/** Scrolling content with the page margins. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16, padding: PAGE_MARGIN },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
