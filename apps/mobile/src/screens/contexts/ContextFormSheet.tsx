import { type ReactElement, useEffect, useState } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { useGuardedClose } from "@/components/dialogs/use-guarded-close";
import { FormTextField } from "@/components/inputs/FormTextField";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { useTable } from "@/data/hooks/rows";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import {
  createContext,
  getNextRootColor,
  renameContext,
  setContextColor,
} from "@/domain/contexts/actions";
import { findSiblingWithName } from "@/domain/contexts/context-names";
import { MAX_CONTEXT_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { Context } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useDraftUntilClose } from "@/features/forms/use-draft-until-close";
import { ColorSwatches } from "@/features/pickers/ColorSwatches";
import { type Translate, useTranslate } from "@/i18n";

export type ContextFormTarget =
  { kind: "create"; parent: Context | null } | { kind: "edit"; context: Context };

type ContextFormValues = Pick<Context, "name" | "color">;
type ContextFormSheetProps = { target: ContextFormTarget | null; onClose: () => void };
type ContextFormProps = {
  target: ContextFormTarget;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
};

export function ContextFormSheet({ target, onClose }: ContextFormSheetProps): ReactElement {
  const translate = useTranslate();
  const [isDirty, setIsDirty] = useState(false);
  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet isOpen={target !== null} onClose={requestClose} title={getFormTitle(target, translate)}>
      {target && <ContextForm target={target} onDirtyChange={setIsDirty} onSaved={onClose} />}
    </Sheet>
  );
}

function ContextForm({ target, onDirtyChange, onSaved }: ContextFormProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const contexts = useTable("contexts");
  const rootColor = getNextRootColor(contexts);
  const form = useForm({ defaultValues: getInitialValues(target, rootColor) });
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  useDraftUntilClose(form, `context/${target.kind === "edit" ? target.context.id : "new"}`);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function validateName(name: string): string | true {
    if (name.trim() === "") {
      return translate("common.nameRequired");
    }
    // A duplicate from a move, an import or another device can still change its color.
    if (target.kind === "edit" && name === target.context.name) {
      return true;
    }
    const row = target.kind === "edit" ? target.context : { parentId: target.parent?.id ?? null };
    const sibling = findSiblingWithName(contexts, { ...row, name });
    return sibling ? translate("contexts.nameTaken", { name: sibling.name }) : true;
  }

  const submitForm = handleSubmit(async (values) => {
    if (await runAction((context) => saveContext(context, target, values))) {
      onSaved();
    }
  });

  return (
    <SheetForm>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={translate("contexts.name")}
        rules={{ validate: validateName }}
        maxLength={MAX_CONTEXT_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorSwatches value={field.value} onChange={field.onChange} />}
      />
      <Button
        label={translate(target.kind === "edit" ? "common.save" : "common.create")}
        disabled={isSubmitting}
        onPress={submitForm}
      />
    </SheetForm>
  );
}

function getFormTitle(target: ContextFormTarget | null, translate: Translate): string {
  if (target?.kind === "edit") {
    return translate("contexts.editTitle");
  }
  return target?.parent
    ? translate("contexts.newChildTitle", { name: target.parent.name })
    : translate("contexts.newTitle");
}

function getInitialValues(
  target: ContextFormTarget,
  rootColor: Context["color"],
): ContextFormValues {
  return target.kind === "edit"
    ? { name: target.context.name, color: target.context.color }
    : { name: "", color: target.parent?.color ?? rootColor };
}

function saveContext(
  context: ActionContext,
  target: ContextFormTarget,
  values: ContextFormValues,
): RowChange[] {
  if (target.kind === "create") {
    return createContext(context, { ...values, parentId: target.parent?.id });
  }
  const { id, name, color } = target.context;
  return [
    ...(values.name === name ? [] : renameContext(id, values.name)),
    ...(values.color === color ? [] : setContextColor(id, values.color)),
  ];
}
