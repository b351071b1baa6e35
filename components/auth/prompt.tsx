import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconCircle, type IconName } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

type PromptProps = {
  title: string;
  hint: string;
  /** Replaces the company logo. */
  icon?: IconName;
  header?: ReactNode;
  children: ReactNode;
};

/** The centered layout of the sign-in and unlock screens. */
export function Prompt({
  title,
  hint,
  icon,
  header,
  children,
}: PromptProps): ReactElement {
  return (
    <Screen background="sheet" header={header}>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {icon ? <IconCircle name={icon} size={80} /> : <Logo />}
          <Text
            role="heading"
            variant="promptTitle"
            isCentered
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="mutedText" isCentered>
            {hint}
          </Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    padding: 24,
  },
  introduction: { alignItems: "center", gap: 4, marginBottom: 12 },
  title: { marginTop: 12 },
});
