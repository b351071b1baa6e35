import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { brand } from "@/branding/brand";
import { Prompt } from "@/components/auth/prompt";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { MAX_BIOMETRIC_FAILURES } from "@/hooks/use-biometrics";
import { useCodeRequest } from "@/hooks/use-code-request";
import { useLanguage } from "@/hooks/use-language";
import { useSession } from "@/hooks/use-session";
import { useSettings } from "@/hooks/use-settings";
import { useSignInFailure } from "@/hooks/use-sign-in-failure";
import { stripBidiControls } from "@/libs/bidi";
import { normalizeDigits } from "@/libs/digits";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const session = useSession();
  const { biometricFailureCount } = useSettings();
  const codeRequest = useCodeRequest();
  const { failure, isLockedOut, reportFailure, clearFailure } =
    useSignInFailure();
  const [identifierText, setIdentifierText] = useState(
    session.employee?.email ?? "",
  );
  const [isIdentifierMissing, setIsIdentifierMissing] = useState(false);
  const identifierError =
    failure?.code === "not_employee" ? failure.title : undefined;

  function changeIdentifier(text: string): void {
    setIdentifierText(text);
    setIsIdentifierMissing(false);
    clearFailure();
  }

  function sendCode(): void {
    if (codeRequest.isPending || isLockedOut) return;
    const identifier = normalizeDigits(
      stripBidiControls(identifierText),
    ).trim();
    if (identifier === "") {
      setIsIdentifierMissing(true);
      return;
    }
    clearFailure();
    // On Android, a screen that mounts with the keyboard open receives no event to avoid it.
    Keyboard.dismiss();
    codeRequest.mutate(identifier, {
      onSuccess: () => router.navigate("/verify-code"),
      onError: reportFailure,
    });
  }

  return (
    <Prompt
      title={t("auth.signInTitle", { appName: brand.appName[language] })}
      hint={t("auth.signInHint")}
      header={session.status === "signed_in" && <Header />}
    >
      {session.status === "expired" && (
        <Banner
          tone="warning"
          title={t(
            biometricFailureCount >= MAX_BIOMETRIC_FAILURES
              ? "auth.biometricFailed"
              : "errors.unauthorized",
          )}
          message={t("auth.receiptsKept")}
        />
      )}
      <TextField
        label={t("auth.identifierLabel")}
        value={identifierText}
        onChangeText={changeIdentifier}
        onSubmitEditing={sendCode}
        error={
          isIdentifierMissing ? t("auth.identifierRequired") : identifierError
        }
        isLeftToRight
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {failure && !identifierError && (
        <Banner tone="danger" title={failure.title} message={failure.message} />
      )}
      <Button
        label={t("auth.sendCode")}
        isLoading={codeRequest.isPending}
        disabled={isLockedOut}
        onPress={sendCode}
      />
      <Text variant="detail" color="mutedText" isCentered>
        {t("auth.employeesOnly")}
      </Text>
    </Prompt>
  );
}
