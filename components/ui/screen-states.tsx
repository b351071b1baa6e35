import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconCircle, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Tone, useTheme } from "@/hooks/use-theme";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The next action, usually a button. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="sectionTitle" isCentered>
          {title}
        </Text>
        {hint ? (
          <Text color="mutedText" isCentered>
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={t("common.loading")}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

type ErrorStateProps = {
  /** `load` is a failed read of the local database, or a failed render. */
  failure?: "load" | "startup";
  onRetry: () => void;
};

export function ErrorState({
  failure = "load",
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="warning"
      title={t(`common.${failure}FailedTitle`)}
      hint={t(`common.${failure}FailedHint`)}
    >
      <Button
        variant="secondary"
        label={t("common.tryAgain")}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  texts: { gap: 4, maxWidth: 340 },
});
