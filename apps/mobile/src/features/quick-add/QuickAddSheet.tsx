import { useIsFocused } from "expo-router";
import { type ReactElement, useDeferredValue, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useCurrentUser } from "@/data/hooks/rows";
import {
  listSingleLineMatches,
  pickDraftFields,
  type QuickAddDraft,
  setDraftText,
} from "@/domain/quick-add/draft";
import { resolveFields } from "@/domain/quick-add/resolve-fields";
import type { ParsedLine, QuickAddFields } from "@/domain/quick-add/types";
import { useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";
import { fontWeights, sizes, spacing, typography } from "@/theme";

import type { QuickAddPrefill } from "./prefill";
import { QuickAddChips } from "./QuickAddChips";
import { QuickAddHeader } from "./QuickAddHeader";
import { QuickAddNotice } from "./QuickAddNotice";
import { type QuickAddPicker, QuickAddPickers } from "./QuickAddPickers";
import { QuickAddSuggestions } from "./QuickAddSuggestions";
import { QuickAddToolbar } from "./QuickAddToolbar";
import { useQuickAdd } from "./use-quick-add";

type QuickAddDefaults = Pick<
  QuickAddFields,
  "dueDate" | "parentId" | "contextId" | "contactId" | "contactRole" | "isSomeday"
>;

type QuickAddFormProps = { defaults?: QuickAddDefaults; prefill?: QuickAddPrefill };

const MAX_INPUT_HEIGHT = spacing.md + 6 * typography.headline.lineHeight;

export function QuickAddSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetVisibilityProps & QuickAddFormProps): ReactElement {
  const translate = useTranslate();
  // A sheet renders above every screen, so it would cover Plan when the limit prompt navigates
  // there.
  const isScreenFocused = useIsFocused();
  return (
    <Sheet isOpen={isOpen && isScreenFocused} onClose={onClose} label={translate("quickAdd.title")}>
      <QuickAddForm {...formProps} />
    </Sheet>
  );
}

function QuickAddForm({ defaults = {}, prefill }: QuickAddFormProps): ReactElement {
  const translate = useTranslate();
  const user = useCurrentUser();
  const { draft, setDraft, lines, baseFields, error, isValid, submitDraft } = useQuickAdd(
    defaults,
    prefill,
  );
  const picker = useSheetValue<QuickAddPicker>();
  const [addedLines, setAddedLines] = useState<ParsedLine[]>([]);
  const inputRef = useRef<TextInput>(null);
  // The controls slide into view last, so the sheet and the keyboard start to rise without them.
  const hasControls = useDeferredValue(true, false);

  const { itemType } = draft;
  const singleLine = lines.length === 1 ? lines[0] : undefined;
  const fields = resolveFields(baseFields, singleLine?.fields ?? {}, user);

  function changeDraft(nextDraft: QuickAddDraft): void {
    setAddedLines([]);
    setDraft(nextDraft);
  }

  function changeDraftAndFocus(nextDraft: QuickAddDraft): void {
    changeDraft(nextDraft);
    inputRef.current?.focus();
  }

  function closePicker(): void {
    picker.sheetProps.onClose();
    inputRef.current?.focus();
  }

  async function addLines(): Promise<void> {
    if (!(await submitDraft())) {
      return;
    }
    playHaptic("selection");
    setAddedLines(lines);
    inputRef.current?.focus();
  }

  return (
    <>
      <QuickAddHeader
        itemType={itemType}
        prefill={prefill}
        onChangeItemType={(type) => changeDraftAndFocus({ ...draft, itemType: type })}
      />
      <GrowingTextInput
        ref={inputRef}
        autoFocus
        label={translate(`quickAdd.${itemType}.input`)}
        placeholder={translate(`quickAdd.${itemType}.placeholder`)}
        value={draft.text}
        highlightedSpans={lines.flatMap((line) => line.matches)}
        maxHeight={MAX_INPUT_HEIGHT}
        onChangeText={(text) => changeDraft(setDraftText(draft, text))}
        onSubmit={addLines}
        style={styles.input}
      />
      <QuickAddNotice
        itemType={itemType}
        lineCount={lines.length}
        error={error}
        addedLines={addedLines}
      />
      {draft.text !== "" && (
        <QuickAddSuggestions
          draft={draft}
          line={prefill ? undefined : singleLine}
          onChangeDraft={changeDraftAndFocus}
        />
      )}
      <View style={styles.controls}>
        {hasControls && (
          <>
            <QuickAddChips
              draft={draft}
              lines={lines}
              baseFields={baseFields}
              onChangeDraft={changeDraftAndFocus}
              onOpenPicker={picker.openSheet}
            >
              {prefill?.chips}
            </QuickAddChips>
            <QuickAddToolbar
              itemType={itemType}
              fields={fields}
              lineCount={lines.length}
              canSubmit={isValid}
              onOpenPicker={picker.openSheet}
              onSubmit={addLines}
            />
          </>
        )}
      </View>
      {picker.value && (
        <QuickAddPickers
          activePicker={picker.sheetProps.isOpen ? picker.value : null}
          itemType={itemType}
          fields={fields}
          onClose={closePicker}
          onPick={(pickedFields, kinds = []) =>
            setDraft(pickDraftFields(draft, pickedFields, listSingleLineMatches(lines, kinds)))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // One line of chips and the toolbar, so that their mount does not resize the sheet.
  controls: { minHeight: 2 * sizes.touchTarget + spacing.md + sizes.hairline },
  input: {
    ...typography.headline,
    fontWeight: fontWeights.regular,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
