import type { LabeledAction } from "@/components/buttons/Button";
import { confirmEstimates } from "@/domain/reports/estimates";
import type { DiaryEntry } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

/** Returns the action that keeps the time of all estimated `entries`, under one Undo. */
export function useConfirmAllAction(entries: readonly DiaryEntry[]): LabeledAction {
  const translate = useTranslate();
  const runAction = useRunAction();
  const entryIds = entries.map((entry) => entry.id);
  return {
    label: translate("estimates.confirmAll"),
    onPress: () =>
      void runAction((context) => confirmEstimates(context, entryIds), {
        undoMessage: translate("estimates.confirmed", { count: entryIds.length }),
      }),
  };
}
