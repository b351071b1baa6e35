import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Header } from "@/components/ui/header";
import { PAGE_MARGIN } from "@/hooks/use-theme";

type SheetProps = { title: string; subtitle?: string; children: ReactNode };

/** The scrolling content of a form-sheet route. The route supplies the background. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      nestedScrollEnabled
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <Header title={title} subtitle={subtitle} leading="close" />
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 10 },
  body: { gap: 16, padding: PAGE_MARGIN, paddingTop: 8 },
});
