import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { useRejection } from "@/data/hooks/rows";
import type { Context } from "@/domain/tables/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { useFormatters, useTranslate } from "@/i18n";
import { MAX_INDENT_LEVELS, sizes, spacing } from "@/theme";

type ContextListItemProps = {
  context: Context;
  depth: number;
  openTaskCount: number;
  onOpenMenu: (contextId: string) => void;
};

const INDENT_WIDTH = 20;

export const ContextListItem = memo(function ContextListItem({
  context: { id, name, color },
  depth,
  openTaskCount,
  onOpenMenu,
}: ContextListItemProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const rejectedChange = useRejection("contexts", id);
  return (
    <ListRow
      icon="folder"
      iconColor={color}
      title={name}
      subtitle={rejectedChange && <RejectionReason change={rejectedChange} />}
      aria-label={translate("contexts.rowLabel", { name, count: openTaskCount })}
      value={openTaskCount > 0 ? formatNumber(openTaskCount) : undefined}
      trailing={
        <>
          {rejectedChange && <RetryButton change={rejectedChange} />}
          <IconButton
            icon="ellipsis-horizontal"
            label={translate("contexts.actionsFor", { name })}
            color="textSecondary"
            size={sizes.iconMedium}
            onPress={() => onOpenMenu(id)}
          />
        </>
      }
      onPress={() => router.navigate(`/context/${id}`)}
      onLongPress={() => onOpenMenu(id)}
      style={{ paddingLeft: spacing.screen + Math.min(depth, MAX_INDENT_LEVELS) * INDENT_WIDTH }}
    />
  );
});
