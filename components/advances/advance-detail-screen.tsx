import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Advance } from "@/api/generated/types.gen";
import { AdvanceLoader } from "@/components/advances/advance-loader";
import { BalanceCard } from "@/components/advances/balance-card";
import {
  LastSyncBanner,
  QueueBanner,
  SettledBanner,
} from "@/components/advances/banners";
import { CategorySpend } from "@/components/advances/category-spend";
import { ExpenseHistory } from "@/components/advances/expense-history";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { PAGE_MARGIN } from "@/hooks/use-theme";
import { isolateText } from "@/libs/bidi";

function AdvanceDetail({ advance }: { advance: Advance }): ReactElement {
  const { t } = useTranslation();
  const termsPath = `/advances/${advance.id}/terms`;
  if (advance.status === "pending_acceptance")
    return <Redirect href={termsPath} />;

  return (
    <Screen
      header={
        <Header
          title={isolateText(advance.projectName)}
          subtitle={`${t(`advances.status.${advance.status}`)} · ${isolateText(advance.reference)}`}
          trailing={
            <IconButton
              icon="file-text"
              label={t("terms.title")}
              onPress={() => router.navigate(termsPath)}
            />
          }
        />
      }
    >
      <ExpenseHistory
        advance={advance}
        summary={
          <>
            <LastSyncBanner />
            <BalanceCard advance={advance} />
            <SettledBanner advance={advance} />
            <QueueBanner advanceId={advance.id} />
            <CategorySpend advance={advance} />
          </>
        }
      />
      {advance.status === "active" && (
        <View style={styles.floatingArea}>
          <Button
            icon="plus"
            label={t("advances.addReceipts")}
            onPress={() =>
              router.navigate(`/advances/${advance.id}/add-receipts`)
            }
            style={styles.floatingButton}
          />
        </View>
      )}
    </Screen>
  );
}

export function AdvanceDetailScreen({
  advanceId,
}: {
  advanceId: string;
}): ReactElement {
  return (
    <AdvanceLoader advanceId={advanceId}>
      {(advance) => <AdvanceDetail key={advance.id} advance={advance} />}
    </AdvanceLoader>
  );
}

const styles = StyleSheet.create({
  floatingArea: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    alignItems: "flex-end",
    padding: PAGE_MARGIN,
    pointerEvents: "box-none",
  },
  floatingButton: {
    minHeight: 56,
    borderRadius: 28,
    paddingHorizontal: 22,
    boxShadow: "0 8px 24px #00000040",
  },
});
