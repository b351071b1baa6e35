import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { useRefresh } from "@/hooks/use-sync-status";
import { PAGE_MARGIN, useTheme } from "@/hooks/use-theme";

/** A list with the page margins, whose pull-to-refresh gesture syncs with the server. */
export function SyncedList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // By default a row that is inserted first would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.mutedText}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
});
