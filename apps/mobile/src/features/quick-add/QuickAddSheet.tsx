import { useIsFocused } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import {
  dismissMatch,
  findSingleMatch,
  pickDraftFields,
  setDraftText,
} from "@/domain/quick-add/draft";
import type { ParsedTask } from "@/domain/quick-add/parse";
import type { QuickAddFields } from "@/domain/quick-add/types";
import { useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";
import { fontWeights, spacing, typography } from "@/theme";

import { QuickAddChips } from "./QuickAddChips";
import { QuickAddNotice } from "./QuickAddNotice";
import { type QuickAddPicker, QuickAddPickers } from "./QuickAddPickers";
import { QuickAddToolbar } from "./QuickAddToolbar";
import { useQuickAdd } from "./use-quick-add";

type QuickAddDefaults = Pick<
  QuickAddFields,
  "dueDate" | "parentId" | "contextId" | "contactId" | "contactRole" | "isSomeday"
>;

type QuickAddSheetProps = SheetVisibilityProps & { defaults?: QuickAddDefaults };

const MAX_INPUT_HEIGHT = spacing.md + 6 * typography.headline.lineHeight;

export function QuickAddSheet({
  isOpen,
  onClose,
  defaults = {},
}: QuickAddSheetProps): ReactElement {
  const translate = useTranslate();
  // A sheet renders above every screen, so it would cover Plan when the limit prompt navigates
  // there.
  const isScreenFocused = useIsFocused();
  return (
    <Sheet isOpen={isOpen && isScreenFocused} onClose={onClose} label={translate("quickAdd.title")}>
      <QuickAddForm defaults={defaults} />
    </Sheet>
  );
}

function QuickAddForm({ defaults }: { defaults: QuickAddDefaults }): ReactElement {
  const translate = useTranslate();
  const { draft, setDraft, tasks, baseFields, error, isValid, submitDraft } = useQuickAdd(defaults);
  const picker = useSheetValue<QuickAddPicker>();
  const [addedTasks, setAddedTasks] = useState<ParsedTask[]>([]);
  const inputRef = useRef<TextInput>(null);

  const fields = tasks.length === 1 ? { ...baseFields, ...tasks[0]?.fields } : baseFields;

  function changeText(text: string): void {
    setAddedTasks([]);
    setDraft(setDraftText(draft, text));
  }

  function closePicker(): void {
    picker.sheetProps.onClose();
    inputRef.current?.focus();
  }

  async function addTasks(): Promise<void> {
    if (!(await submitDraft())) {
      return;
    }
    playHaptic("selection");
    setAddedTasks(tasks);
    inputRef.current?.focus();
  }

  return (
    <>
      <GrowingTextInput
        ref={inputRef}
        autoFocus
        label={translate("quickAdd.input")}
        placeholder={translate("quickAdd.placeholder")}
        value={draft.text}
        highlightedSpans={tasks.flatMap((task) => task.matches)}
        maxHeight={MAX_INPUT_HEIGHT}
        onChangeText={changeText}
        onSubmit={addTasks}
        style={styles.input}
      />
      <QuickAddNotice taskCount={tasks.length} error={error} addedTasks={addedTasks} />
      <QuickAddChips
        text={draft.text}
        tasks={tasks}
        baseFields={baseFields}
        onDismissMatch={(match) => setDraft(dismissMatch(draft, match))}
        onClearFields={(clearedFields) => setDraft(pickDraftFields(draft, clearedFields))}
        onOpenPicker={picker.openSheet}
        onCompleteText={(text) => {
          changeText(text);
          inputRef.current?.focus();
        }}
      />
      <QuickAddToolbar
        fields={fields}
        taskCount={tasks.length}
        canSubmit={isValid}
        onOpenPicker={picker.openSheet}
        onSubmit={addTasks}
      />
      {picker.value && (
        <QuickAddPickers
          activePicker={picker.sheetProps.isOpen ? picker.value : null}
          fields={fields}
          onClose={closePicker}
          onPick={(pickedFields, kind) =>
            setDraft(pickDraftFields(draft, pickedFields, kind && findSingleMatch(tasks, kind)))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.headline,
    fontWeight: fontWeights.regular,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
