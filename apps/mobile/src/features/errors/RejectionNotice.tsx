import type { ReactElement } from "react";

import { DecisionCard } from "@/components/feedback/DecisionCard";
import { IconCircle } from "@/components/primitives/IconCircle";
import { useRejection } from "@/data/hooks/rows";
import type { TableName } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { useDescribeRejection } from "./use-describe-rejection";
import { useRejectionActions } from "./use-rejection-actions";

type RejectionNoticeProps = { table: TableName; rowId: string };

/** Shows why the server rejected a change to the row; nothing if it rejected none. */
export function RejectionNotice({ table, rowId }: RejectionNoticeProps): ReactElement | null {
  const translate = useTranslate();
  const describeRejection = useDescribeRejection();
  const getRejectionActions = useRejectionActions();
  const change = useRejection(table, rowId);
  if (!change) {
    return null;
  }

  const { retry, discard } = getRejectionActions(change);
  return (
    <DecisionCard
      leading={<IconCircle icon="alert" color="error" size={sizes.chip} />}
      title={describeRejection(change)}
      message={translate("sync.rejectedDetail")}
      actions={{ primary: retry, secondary: discard }}
    />
  );
}
