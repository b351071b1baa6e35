import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row-group";
import { useServices } from "@/hooks/use-services";

const SOURCE_ICONS = {
  camera: "camera",
  gallery: "image",
  pdf: "file-text",
} as const;

export type CaptureSource = keyof typeof SOURCE_ICONS;

type SourceRowProps = {
  source: CaptureSource;
  isDenied?: boolean;
  disabled: boolean;
  onOpen: (source: CaptureSource) => void;
};

export function SourceRow({
  source,
  isDenied,
  disabled,
  onOpen,
}: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const rowProps = {
    label: t(`capture.${source}.label`),
    disabled,
    onPress: () => onOpen(source),
  };

  if (source === "pdf" || !isDenied) {
    return (
      <Row
        {...rowProps}
        icon={SOURCE_ICONS[source]}
        detail={t(`capture.${source}.detail`)}
      />
    );
  }
  // The row stays pressable, because Android prompts again after a first denial.
  return (
    <View>
      <Row
        {...rowProps}
        icon="lock"
        tone="warning"
        detail={t(`capture.${source}.denied`)}
        trailing={null}
      />
      <Button
        variant="secondary"
        size="small"
        icon="external-link"
        label={t("capture.openSettings")}
        onPress={() => void systemSettings.open()}
        style={styles.settingsLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  settingsLink: { marginHorizontal: 16, marginBottom: 12 },
});
