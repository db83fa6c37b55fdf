import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { LinkedText } from "@/components/links/LinkedText";
import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { findLinks } from "@/lib/links";
import { createThemedStyles, spacing, typography } from "@/theme";

import { LengthLimitNotice } from "./LengthLimitNotice";
import { useAutosavedText } from "./use-autosaved-text";
import { useSaveNotes } from "./use-edit-task";

/** A link inside an input cannot be tapped, so notes with links are text until they are edited. */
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
      <LinkedText text={task.notes} selectable style={styles.notes} />
    );
  }

  if (!isEditing && findLinks(input.value).length > 0) {
    return (
      <View style={styles.row}>
        <LinkedText
          text={input.value}
          onPress={() => setIsEditing(true)}
          style={[styles.notes, styles.linkedNotes]}
        />
        <IconButton
          icon="create-outline"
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
  notes: { ...typography.body, color: colors.textSecondary, paddingVertical: spacing.xs },
  linkedNotes: { flex: 1 },
}));
