import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useRow } from "@/data/hooks/rows";
import type { ReportFilter } from "@/domain/reports/report-filter";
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
