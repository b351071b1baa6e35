import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { StatusLabel } from "@/components/ui/status-label";
import type { Tone } from "@/hooks/use-theme";

const STATUS_APPEARANCES = {
  draft: { icon: "edit-3", tone: "neutral" },
  uploading: { icon: "upload-cloud", tone: "neutral" },
  extracting: { icon: "loader", tone: "neutral" },
  review: { icon: "eye", tone: "accent" },
  waitingToSend: { icon: "upload-cloud", tone: "warning" },
  submitted: { icon: "clock", tone: "warning" },
  approved: { icon: "check-circle", tone: "success" },
  rejected: { icon: "x-circle", tone: "danger" },
  failed: { icon: "alert-circle", tone: "danger" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type ExpenseStatusLabelProps = {
  expense: {
    status: keyof typeof STATUS_APPEARANCES;
    isWaitingToSend: boolean;
  };
};

export function ExpenseStatusLabel({
  expense,
}: ExpenseStatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const status =
    expense.status === "submitted" && expense.isWaitingToSend
      ? "waitingToSend"
      : expense.status;
  return (
    <StatusLabel
      label={t(`expenseStatus.${status}`)}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
