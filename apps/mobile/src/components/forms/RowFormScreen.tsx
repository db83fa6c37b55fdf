import { type ReactElement, type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useTranslate } from "@/i18n";
import { navigateBack } from "@/lib/navigation";
import { spacing } from "@/theme";

import { Button } from "../ui/Button";
import { FormScreen } from "../ui/FormScreen";
import { IconButton } from "../ui/IconButton";
import { useDiscardGuard } from "../ui/use-discard-guard";

/** Each handler resolves to whether it succeeded. If it did not, the form stays open. */
export type RowFormHandlers<Values> = {
  onSave: (values: Values) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
};

type RowFormScreenProps<Values extends FieldValues> = RowFormHandlers<Values> & {
  form: UseFormReturn<Values>;
  title: string;
  deleteLabel: string;
  /** The fields, which bring their own side margins. */
  children: ReactNode;
};

/** A form for one row, with Save and Delete. It asks before unsaved input is discarded. */
export function RowFormScreen<Values extends FieldValues>({
  form,
  title,
  deleteLabel,
  onSave,
  onDelete,
  children,
}: RowFormScreenProps<Values>): ReactElement {
  const translate = useTranslate();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  // The screen stays visible while it closes, where a second press would save a duplicate.
  const [isClosing, setIsClosing] = useState(false);

  async function closeOnSuccess(result: Promise<boolean>): Promise<void> {
    if (!(await result)) return;
    setIsClosing(true);
    allowLeaving();
    navigateBack();
  }

  return (
    <FormScreen
      title={title}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={deleteLabel}
            onPress={() => closeOnSuccess(onDelete())}
          />
        )
      }
      footer={
        <Button
          label={translate("common.save")}
          disabled={isSubmitting || isClosing}
          onPress={() => form.handleSubmit((values) => closeOnSuccess(onSave(values)))()}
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
