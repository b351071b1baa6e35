import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { UnlockScreen } from "@/components/auth/unlock-screen";
import { Logo } from "@/components/ui/logo";
import { useAppLock } from "@/hooks/use-app-lock";
import { useTheme } from "@/hooks/use-theme";

function Overlay({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const overlay = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sheet }]}>
      {children}
    </View>
  );
  // iOS presents a form sheet above the root view, where a sibling view cannot cover it.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>{overlay}</FullWindowOverlay>
  ) : (
    overlay
  );
}

type AppLockProps = { isSystemPromptOpen: () => boolean; children: ReactNode };

/**
 * Covers the router, so that no route or deep link can bypass the lock. After the
 * first unlock `children` stay mounted, which keeps the history and typed values.
 */
export function AppLock({
  isSystemPromptOpen,
  children,
}: AppLockProps): ReactElement {
  const { isLocked, needsPrivacyCover, contentKey, unlockApp } =
    useAppLock(isSystemPromptOpen);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);
  const isCovered = isLocked || needsPrivacyCover;

  return (
    <>
      <View
        // A mounted native stack would show the locked screen during its transition to Sign-in.
        key={contentKey}
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {wasUnlocked && children}
      </View>
      {isCovered && (
        <Overlay>
          {isLocked ? (
            <UnlockScreen onUnlock={unlockApp} />
          ) : (
            <View style={styles.privacyCover}>
              <Logo />
            </View>
          )}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  privacyCover: { flex: 1, alignItems: "center", justifyContent: "center" },
});
