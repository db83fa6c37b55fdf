import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useRow } from "@/data/hooks/rows";
import { getSourceFinder } from "@/domain/tasks/inheritance";
import { useTimeTables } from "@/features/diary/use-time-tables";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { useAttributeChips } from "@/features/pickers/use-attribute-chips";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { EntryValues } from "./entry-values";

const ATTRIBUTES = ["context", "contact"] as const;

/** The context and contact that the entry counts under: its own, or else those of its task. */
export function EntryReferenceChips({ control }: { control: Control<EntryValues> }): ReactElement {
  const translate = useTranslate();
  const getAttributeChips = useAttributeChips();
  const { tasks, contexts, contacts } = useTimeTables();
  const { openSheet, getSheetProps } = useSheetGroup<(typeof ATTRIBUTES)[number]>();
  const task = useRow("tasks", useWatch({ control, name: "taskId" }));
  const fields = {
    context: useController({ control, name: "contextId" }).field,
    contact: useController({ control, name: "contactId" }).field,
  };
  const ownChips = getAttributeChips({
    contextId: fields.context.value,
    contactId: fields.contact.value,
  });
  const taskChips = getAttributeChips({
    contextId: getSourceFinder(tasks, "contextId", contexts)(task)?.contextId,
    contactId: getSourceFinder(tasks, "contactId", contacts)(task)?.contactId,
  });

  return (
    <>
      <ChipRow isWrapping style={styles.chips}>
        {ATTRIBUTES.map((attribute) => {
          const chip = ownChips[attribute] ?? taskChips[attribute];
          const name = translate(`reports.group.${attribute}`);
          return (
            <Chip
              key={attribute}
              {...(chip ?? { label: name, icon: "add", isPlaceholder: true })}
              aria-label={chip && `${name}: ${chip.label}`}
              onPress={() => openSheet(attribute)}
              onRemove={ownChips[attribute] && ((): void => fields[attribute].onChange(null))}
            />
          );
        })}
      </ChipRow>
      <ContextPickerSheet
        {...getSheetProps("context")}
        selectedId={fields.context.value}
        noneLabel={taskChips.context && translate("diary.form.sameAsTask")}
        onSelect={fields.context.onChange}
      />
      <ContactPickerSheet
        {...getSheetProps("contact")}
        selectedId={fields.contact.value}
        noneLabel={taskChips.contact && translate("diary.form.sameAsTask")}
        onSelect={({ contactId }) => fields.contact.onChange(contactId)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: spacing.sm } });
