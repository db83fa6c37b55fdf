import { type ReactElement, useEffect } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { useTableSelector } from "@/data/hooks/rows";
import { findActiveRow } from "@/domain/tables/rows";
import { closeEstimateSheet, useEstimateSheet } from "@/features/navigation/estimate-sheet";
import { useTranslate } from "@/i18n";

import { EstimateList } from "./EstimateList";
import { useConfirmAllAction } from "./use-confirm-all-action";

/** Mounted once for the account, because a toast can open it on any screen. */
export function EstimateSheet(): ReactElement {
  const translate = useTranslate();
  const { entryIds } = useEstimateSheet();
  const entries = useTableSelector(({ diaryEntries }) =>
    entryIds
      .flatMap((entryId) => findActiveRow(diaryEntries, entryId) ?? [])
      .filter((entry) => entry.isEstimated),
  );
  const confirmAllAction = useConfirmAllAction(entries);
  const isOpen = entries.length > 0;
  // Without this, undoing the last correction would open the sheet again.
  useEffect(() => (isOpen ? closeEstimateSheet : undefined), [isOpen]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeEstimateSheet}
      title={translate("estimates.title")}
      action={entries.length > 1 ? confirmAllAction : undefined}
    >
      <EstimateList entries={entries} />
    </Sheet>
  );
}
