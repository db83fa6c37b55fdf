import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { IconButton } from "@/components/buttons/IconButton";
import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { unfreezeRows } from "@/components/lists/list-freeze";
import { RowSeparator } from "@/components/lists/RowSeparator";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { dismissMatches, setDraftText } from "@/domain/quick-add/draft";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { useDrafts } from "@/features/forms/use-drafts";
import { QuickAddNotice } from "@/features/quick-add/QuickAddNotice";
import { useQuickAdd } from "@/features/quick-add/use-quick-add";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { useTranslate } from "@/i18n";
import { getSpanText } from "@/lib/text-span";
import { sizes, spacing, typography } from "@/theme";

const EMPTY_TASK = { title: "", priority: DEFAULT_PRIORITY, status: "open" } as const;

function getDraftKey(parentId: string): string {
  return `subtask:${parentId}`;
}

/** A button that becomes an input. Unsent text is restored when the task is reopened. */
export function AddSubtaskRow({ parentId }: { parentId: string }): ReactElement {
  const translate = useTranslate();
  const { getDraft } = useDrafts();
  const [initialText, setInitialText] = useState<string | null>(
    () => getDraft(getDraftKey(parentId))?.text ?? null,
  );

  return (
    <View>
      {initialText === null ? (
        <Touchable feedback="highlight" onPress={() => setInitialText("")} style={styles.row}>
          <Icon name="add" color="primary" />
          <Text variant="row" color="primary" style={styles.field}>
            {translate("taskDetail.subtasks.add")}
          </Text>
        </Touchable>
      ) : (
        <SubtaskInput
          parentId={parentId}
          initialText={initialText}
          onClose={() => setInitialText(null)}
        />
      )}
      <RowSeparator />
    </View>
  );
}

type SubtaskInputProps = { parentId: string; initialText: string; onClose: () => void };

/** Parses its text as quick add does, and keeps the focus after a save. */
function SubtaskInput({ parentId, initialText, onClose }: SubtaskInputProps): ReactElement {
  const translate = useTranslate();
  const storedDrafts = useDrafts();
  const inputRef = useRef<TextInput>(null);
  const draftKey = getDraftKey(parentId);
  const { draft, setDraft, lines, error, isValid, submitDraft } = useQuickAdd(
    { parentId },
    { text: initialText, notes: "", onAdded: () => storedDrafts.removeDraft(draftKey) },
  );
  const matches = lines.flatMap((line) => line.matches);
  const isBlank = draft.text.trim() === "";

  function changeText(text: string): void {
    setDraft(setDraftText(draft, text));
    storedDrafts.setDraft(draftKey, text.trim() === "" ? {} : { text });
  }

  function addSubtasks(): void {
    unfreezeRows();
    void submitDraft();
    inputRef.current?.focus();
  }

  return (
    <>
      <View style={styles.row}>
        <TaskCheckbox task={EMPTY_TASK} />
        <View style={styles.field}>
          <GrowingTextInput
            ref={inputRef}
            autoFocus={initialText === ""}
            label={translate("taskDetail.subtasks.new")}
            placeholder={translate("taskDetail.subtasks.new")}
            value={draft.text}
            highlightedSpans={matches}
            onChangeText={changeText}
            onSubmit={isBlank ? onClose : addSubtasks}
            onBlur={isBlank ? onClose : undefined}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up-circle"
          color="primary"
          label={translate("taskDetail.subtasks.add")}
          disabled={!isValid}
          onPress={addSubtasks}
        />
      </View>
      <ChipRow>
        {matches.map((match) => (
          <Chip
            key={match.start}
            isSuggested
            label={getSpanText(draft.text, match)}
            onRemove={() => setDraft(dismissMatches(draft, [match]))}
          />
        ))}
      </ChipRow>
      <QuickAddNotice itemType="task" lineCount={lines.length} error={error} addedLines={[]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    // Aligns the text with the titles of the subtasks.
    gap: (sizes.touchTarget - sizes.checkbox) / 2,
    minHeight: sizes.row,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  field: { flex: 1 },
  input: { paddingVertical: (sizes.row - typography.row.lineHeight) / 2 },
});
