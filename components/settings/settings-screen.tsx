import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import type { Employee } from "@/api/generated/types.gen";
import { brand } from "@/branding/brand";
import { SignOutGroup } from "@/components/settings/sign-out-group";
import { Card } from "@/components/ui/card";
import { Icon, IconCircle } from "@/components/ui/icon";
import { Row, RowGroup } from "@/components/ui/row-group";
import { ScrollBody, TabScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsBiometricEnrolled } from "@/hooks/use-biometrics";
import { useLanguage } from "@/hooks/use-language";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { useSettings } from "@/hooks/use-settings";
import { useSettingsActions } from "@/hooks/use-settings-actions";
import { useTheme } from "@/hooks/use-theme";
import { isolateLeftToRight, isolateText } from "@/libs/bidi";

const LANGUAGE_OPTIONS = ["ar", "en", "system"] as const;

function EmployeeCard({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.employee}>
      <IconCircle name="user" size={52} />
      <View style={styles.employeeTexts}>
        <Text variant="headline">{isolateText(employee.fullName)}</Text>
        <Text variant="callout" color="mutedText">
          {isolateLeftToRight(employee.email)}
        </Text>
        <Text variant="detail" color="mutedText">
          {t("settings.employeeNo", {
            employeeNo: isolateText(employee.employeeNo),
          })}
        </Text>
      </View>
    </Card>
  );
}

function LanguageGroup(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { language } = useSettings();
  const { saveSettings } = useSettingsActions();
  return (
    <RowGroup
      role="radiogroup"
      title={t("settings.language")}
      footnote={t("settings.languageFootnote")}
    >
      {LANGUAGE_OPTIONS.map((option) => (
        <Row
          key={option}
          role="radio"
          aria-checked={option === language}
          label={t(`settings.languages.${option}`)}
          trailing={
            option === language ? (
              <Icon name="check" size={20} color="accent" />
            ) : null
          }
          onPress={() => {
            haptics.play("selection");
            saveSettings({ language: option });
          }}
        />
      ))}
    </RowGroup>
  );
}

function SecurityGroup(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isBiometricEnabled } = useSettings();
  const { saveSettings, enableBiometricUnlock } = useSettingsActions();
  const isUnavailable = useIsBiometricEnrolled() === false;
  return (
    <RowGroup
      title={t("settings.security")}
      footnote={t(
        isUnavailable
          ? "auth.biometricUnavailable"
          : "settings.biometricFootnote",
      )}
    >
      <Row
        icon="lock"
        label={t("settings.biometric")}
        role="switch"
        aria-checked={isBiometricEnabled}
        disabled={isUnavailable && !isBiometricEnabled}
        onPress={
          isBiometricEnabled
            ? () => saveSettings({ isBiometricEnabled: false })
            : enableBiometricUnlock
        }
        trailing={
          // The whole row is the control, because the switch alone is smaller than a touch target.
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isBiometricEnabled}
              trackColor={{ true: colors.accent, false: colors.outline }}
              thumbColor="#FFFFFF"
            />
          </View>
        }
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { employee } = useSession();
  return (
    <TabScreen>
      <ScrollBody
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="pageTitle">
          {t("settings.title")}
        </Text>
        {employee && <EmployeeCard employee={employee} />}
        <LanguageGroup />
        <SecurityGroup />
        <SignOutGroup />
        <View>
          <Text variant="label" color="mutedText" isCentered>
            {brand.companyName[language]}
          </Text>
          <Text variant="detail" color="mutedText" isCentered>
            {t("settings.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0, gap: 18 },
  employee: { flexDirection: "row", alignItems: "center", gap: 14 },
  employeeTexts: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
