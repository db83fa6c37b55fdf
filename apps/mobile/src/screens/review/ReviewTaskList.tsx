import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { RemovableRow } from "@/components/lists/RemovableRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { usePullToRefresh } from "@/data/hooks/sync";
import {
  DECISIONS_BY_LIST,
  type ReviewDecision,
  type ReviewList,
} from "@/domain/review/weekly-review";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { DECISION_ICONS } from "./review-steps";
import { ReviewTaskCard } from "./ReviewTaskCard";
import { StepHeading } from "./StepHeading";

type ReviewTaskListProps = {
  list: ReviewList;
  tasks: readonly Task[];
  onDecide: (taskIds: string[], decision: ReviewDecision) => void;
};

export function ReviewTaskList({
  list,
  tasks: currentTasks,
  onDecide,
}: ReviewTaskListProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const pullToRefresh = usePullToRefresh();
  const { value: pickerTaskId, openSheet: openPicker, sheetProps } = useSheetValue<string>();
  const nextActionSheet = useSheetValue<string>();
  const tasks = useFrozenValue(currentTasks);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const decideAllAction = {
    label: translate("review.decideAllTasks"),
    onPress: (): void => setIsMenuOpen(true),
  };
  const header = (
    <>
      <StepHeading step={list} subtitle={translate(`review.hints.${list}`)} />
      {tasks.length > 0 && (
        <SectionHeader
          title={translate("review.remaining", { count: tasks.length })}
          action={tasks.length > 1 ? decideAllAction : undefined}
        />
      )}
    </>
  );

  function decideAllTasks(decision: ReviewDecision): void {
    const taskIds = currentTasks.map((task) => task.id);
    onDecide(taskIds, decision);
  }

  function setContext(taskId: string, contextId: string | null): void {
    void runAction((context) => editTask(context, taskId, { contextId }), {
      undoMessage: translate("review.contextSet"),
    });
  }

  return (
    <>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={tasks}
        renderItem={({ item }) => (
          <RemovableRow rowId={item.id}>
            <ReviewTaskCard
              list={list}
              task={item}
              onDecide={onDecide}
              onChooseContext={openPicker}
              onAddSubtask={nextActionSheet.openSheet}
            />
          </RemovableRow>
        )}
        initialNumToRender={6}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="checkmark-done-outline" title={translate(`review.empty.${list}`)} />
        }
        contentContainerStyle={styles.content}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={translate("review.allTasks", { count: tasks.length })}
        items={DECISIONS_BY_LIST[list].map((decision) => ({
          label: translate(`review.decisions.${decision}`),
          icon: DECISION_ICONS[decision],
          onPress: () => decideAllTasks(decision),
        }))}
      />
      {nextActionSheet.value !== null && (
        <QuickAddSheet
          {...nextActionSheet.sheetProps}
          defaults={{ parentId: nextActionSheet.value }}
        />
      )}
      {pickerTaskId !== null && (
        <ContextPickerSheet
          {...sheetProps}
          onSelect={(contextId) => setContext(pickerTaskId, contextId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding lets the last card scroll above the Undo toast.
  content: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
});
