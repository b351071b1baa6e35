import Feather from "@expo/vector-icons/Feather";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Provider as JotaiProvider } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { AppLock } from "@/components/auth/app-lock";
import {
  LanguageProvider,
  TranslationProvider,
} from "@/components/settings/language-provider";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { ErrorState } from "@/components/ui/screen-states";
import { Toasts } from "@/components/ui/toasts";
import { FONT_SOURCES } from "@/components/ui/typography";
import type { Services } from "@/device/services";
import { trackSystemPrompts } from "@/hooks/system-prompts";
import { useDeviceLanguage } from "@/hooks/use-language";
import { ServicesContext } from "@/hooks/use-services";
import { useStartup } from "@/hooks/use-startup";
import { SyncEngineContext } from "@/hooks/use-sync-engine";
import { useTheme } from "@/hooks/use-theme";

/** Uses the device's language, because the chosen one is in the database that failed to open. */
function StartupFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const language = useDeviceLanguage();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <TranslationProvider language={language}>
      <Screen>
        <ScrollBody>
          <ErrorState failure="startup" onRetry={onRetry} />
        </ScrollBody>
      </Screen>
    </TranslationProvider>
  );
}

type AppProvidersProps = { services: Services; children: ReactNode };

/** Starts the app. The splash screen stays until the database and the fonts are ready. */
export function AppProviders({
  services: entryServices,
  children,
}: AppProvidersProps): ReactElement {
  const { colors } = useTheme();
  const [{ services, isSystemPromptOpen }] = useState(() =>
    trackSystemPrompts(entryServices),
  );
  const { runtime, hasFailed, retryStartup } = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_SOURCES,
    ...Feather.font,
  });
  // After a font error the system font is used.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style="auto" />
          {canRenderText && hasFailed && (
            <StartupFailure onRetry={retryStartup} />
          )}
          {canRenderText && runtime && (
            <SyncEngineContext value={runtime.engine}>
              <QueryClientProvider client={runtime.queryClient}>
                <JotaiProvider store={runtime.store}>
                  <LanguageProvider>
                    <AppLock isSystemPromptOpen={isSystemPromptOpen}>
                      {children}
                    </AppLock>
                    <Toasts />
                  </LanguageProvider>
                </JotaiProvider>
              </QueryClientProvider>
            </SyncEngineContext>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
