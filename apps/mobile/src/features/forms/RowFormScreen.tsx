import { useLocalSearchParams, useRoute } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { useDiscardGuard } from "@/components/dialogs/use-discard-guard";
import { FormScreen } from "@/components/layout/FormScreen";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";
import { spacing } from "@/theme";

import { MissingRowScreen } from "./MissingRowScreen";
import { getRouteDraftKey } from "./use-drafts";
import { useFormDraft } from "./use-form-draft";

/** Each handler resolves to whether it succeeded. If it did not, the form stays open. */
export type RowFormHandlers<Values> = {
  onSave: (values: Values) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
};

type Outcome = "saved" | "deleted";

type RowFormScreenProps<Values extends FieldValues> = RowFormHandlers<Values> & {
  form: UseFormReturn<Values>;
  title: string;
  deleteLabel: string;
  isRowDeleted?: boolean;
  onClose?: (outcome: Outcome) => void;
  /** The fields, which set their own horizontal margins. */
  children: ReactNode;
};

/** A form for one row, with Save and Delete. Discarding unsaved input requires confirmation. */
export function RowFormScreen<Values extends FieldValues>({
  form,
  title,
  deleteLabel,
  isRowDeleted,
  onSave,
  onDelete,
  onClose = navigateBack,
  children,
}: RowFormScreenProps<Values>): ReactElement {
  const translate = useTranslate();
  const { isDirty } = useFormState({ control: form.control });
  const draftKey = getRouteDraftKey({ name: useRoute().name, params: useLocalSearchParams() });
  const { removeDraft } = useFormDraft(form, draftKey);
  const { allowLeaving } = useDiscardGuard(isDirty && !isRowDeleted, removeDraft);
  // This stays true after a success: the closing screen is still visible and can be pressed again.
  const [isBusy, setIsBusy] = useState(false);

  async function runOperationAndClose(
    outcome: Outcome,
    operation: () => Promise<boolean>,
  ): Promise<void> {
    setIsBusy(true);
    const hasSucceeded = await operation().catch((error: unknown) => {
      setIsBusy(false);
      throw error;
    });
    setIsBusy(hasSucceeded);
    if (!hasSucceeded) {
      return;
    }
    removeDraft();
    allowLeaving();
    onClose(outcome);
  }

  if (isRowDeleted && !isBusy) {
    return <MissingRowScreen />;
  }
  return (
    <FormScreen
      title={title}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={deleteLabel}
            disabled={isBusy}
            onPress={() => runOperationAndClose("deleted", onDelete)}
          />
        )
      }
      footer={
        <Button
          label={translate("common.save")}
          disabled={isBusy}
          onPress={() =>
            form.handleSubmit((values) => runOperationAndClose("saved", () => onSave(values)))()
          }
        />
      }
      contentStyle={styles.fields}
    >
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
