import { memo, type ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { useTableSelector } from "@/data/hooks/rows";
import type { RejectedChange } from "@/data/queue/pending-change";
import { useRejectionActions } from "@/features/errors/use-rejection-actions";
import { useTranslate } from "@/i18n";

import { listChangeTexts } from "./change-text";
import { TABLE_ICONS } from "./table-icons";

export const OfferedChangeItem = memo(function OfferedChangeItem({
  change,
}: {
  change: RejectedChange;
}): ReactElement {
  const translate = useTranslate();
  const getRejectionActions = useRejectionActions();
  const tableName = translate(`sync.tables.${change.table}`);
  const [name = tableName] = useTableSelector((tables) => listChangeTexts(change, tables));
  const state = change.fields.deletedAt ? "delete" : change.kind;

  return (
    <ListRow
      icon={TABLE_ICONS[change.table]}
      title={name}
      subtitle={`${tableName} · ${translate(`restore.states.${state}`)}`}
      trailing={
        <IconButton
          icon="close"
          color="textSecondary"
          label={translate("restore.discardItem", { name })}
          onPress={getRejectionActions(change).discard.onPress}
        />
      }
    />
  );
});
