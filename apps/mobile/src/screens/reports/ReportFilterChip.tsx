import type { ReactElement } from "react";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { useRow } from "@/data/store/hooks";
import type { ReportFilter } from "@/domain/diary/report-filter";
import { useTranslate } from "@/i18n";

type ReportFilterChipProps = { filter: ReportFilter; onRemove: () => void };

export function ReportFilterChip({ filter, onRemove }: ReportFilterChipProps): ReactElement {
  const translate = useTranslate();
  const isContact = filter.field === "contactId";
  const row = useRow(isContact ? "contacts" : "contexts", filter.rowId);
  return (
    <ChipRow isWrapping>
      <Chip
        isSelected
        icon={isContact ? "person-outline" : "folder-outline"}
        label={row?.name ?? translate("common.missingTitle")}
        onRemove={onRemove}
      />
    </ChipRow>
  );
}
