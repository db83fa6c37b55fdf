import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { MarkdownText } from "@/components/links/MarkdownText";
import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { hasFormatting } from "@/lib/markdown";
import { createThemedStyles, sizes, spacing, typography } from "@/theme";

import { LengthLimitNotice } from "./LengthLimitNotice";
import { useAutosavedText } from "./use-autosaved-text";
import { useSaveNotes } from "./use-edit-task";

/** An input shows neither formatting nor links, so such notes are text until they are edited. */
export function TaskNotes({
  task,
  isEditable,
}: {
  task: Task;
  isEditable: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const saveNotes = useSaveNotes(task.id);
  const [isEditing, setIsEditing] = useState(false);
  const input = useAutosavedText(task.notes, saveNotes);

  if (!isEditable) {
    return task.notes === "" ? null : (
      <View style={styles.formattedNotes}>
        <MarkdownText text={task.notes} selectable />
      </View>
    );
  }

  if (!isEditing && hasFormatting(input.value)) {
    return (
      <View style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setIsEditing(true)}
          style={styles.formattedNotes}
        >
          <MarkdownText text={input.value} />
        </Pressable>
        <IconButton
          icon="create-outline"
          size={sizes.iconMedium}
          style={styles.editButton}
          color="textSecondary"
          label={translate("taskDetail.editNotes")}
          onPress={() => setIsEditing(true)}
        />
      </View>
    );
  }

  return (
    <>
      <GrowingTextInput
        {...input}
        label={translate("taskDetail.notes")}
        placeholder={translate("taskDetail.addNotes")}
        maxLength={MAX_NOTES_LENGTH}
        autoFocus={isEditing}
        onFocus={() => setIsEditing(true)}
        onBlur={() => {
          setIsEditing(false);
          void input.onBlur();
        }}
        style={styles.notes}
      />
      {isEditing && input.value.length >= MAX_NOTES_LENGTH && (
        <LengthLimitNotice maxLength={MAX_NOTES_LENGTH} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", marginRight: -spacing.md },
  notes: { ...typography.body, color: colors.textPrimary, paddingVertical: spacing.xs },
  formattedNotes: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  editButton: { marginVertical: -spacing.sm },
}));
