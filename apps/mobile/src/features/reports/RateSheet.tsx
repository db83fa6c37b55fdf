import { round } from "es-toolkit";
import { type ReactElement, useEffect, useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { useGuardedClose } from "@/components/dialogs/use-guarded-close";
import { FormTextField } from "@/components/inputs/FormTextField";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { useCurrentUser, useTable, useTableSelector } from "@/data/hooks/rows";
import {
  findRateAncestor,
  getCurrency,
  type RateFields,
  setCurrency,
  setRateFields,
} from "@/domain/reports/rates";
import { findFilterRow, getFilterName, type ReportFilter } from "@/domain/reports/report-filter";
import { useRunAction } from "@/features/actions/use-run-action";
import { useFormatters, useTranslate } from "@/i18n";
import { CURRENCIES } from "@/lib/money";
import { MINUTES_PER_HOUR } from "@/lib/time";
import { spacing } from "@/theme";

import { parseBudget, parseRate } from "./rate-values";
import { useMoneyFormatters } from "./use-money-formatters";

type RateSheetProps = SheetVisibilityProps & { filter: ReportFilter | null };

/** Edits the hourly rate and the monthly budget of the context or contact in `filter`. */
export function RateSheet({ isOpen, onClose, filter }: RateSheetProps): ReactElement {
  const translate = useTranslate();
  const row = useTableSelector((tables) => (filter ? findFilterRow(tables, filter) : undefined));
  const name = useTableSelector((tables) => (filter ? getFilterName(tables, filter) : ""));
  const [isDirty, setIsDirty] = useState(false);
  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isOpen={isOpen && row !== undefined}
      onClose={requestClose}
      title={translate("rates.sheetTitle", { name })}
    >
      {filter && row && (
        <RateForm filter={filter} row={row} onDirtyChange={setIsDirty} onSaved={onClose} />
      )}
    </Sheet>
  );
}

type RateFormProps = {
  filter: ReportFilter;
  row: RateFields;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
};

function RateForm({ filter, row, onDirtyChange, onSaved }: RateFormProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { formatAmountInput, formatShortAmount } = useMoneyFormatters();
  const runAction = useRunAction();
  const ancestor = findRateAncestor(useTable("contexts"), filter.rowId);
  const budgetHours = round((row.monthlyBudgetMinutes ?? 0) / MINUTES_PER_HOUR, 2);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      currency: getCurrency(useCurrentUser()),
      rate: row.hourlyRate === null ? "" : formatAmountInput(row.hourlyRate),
      budget: budgetHours > 0 ? formatNumber(budgetHours) : "",
    },
  });
  const currencyField = useController({ control, name: "currency" }).field;
  const { isDirty, dirtyFields, isSubmitting } = useFormState({ control });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async ({ currency, rate, budget }) => {
    const hourlyRate = parseRate(rate, currency);
    const savedChanges = await runAction((context) => [
      ...(hourlyRate || dirtyFields.currency ? setCurrency(context, currency) : []),
      ...setRateFields(filter, {
        ...(dirtyFields.rate && { hourlyRate }),
        ...(dirtyFields.budget && { monthlyBudgetMinutes: parseBudget(budget) }),
      }),
    ]);
    if (savedChanges) {
      onSaved();
    }
  });

  return (
    <SheetForm>
      <FormTextField
        control={control}
        name="rate"
        label={translate("rates.rate")}
        placeholder={
          ancestor?.hourlyRate
            ? translate("rates.inherited", {
                amount: formatShortAmount(ancestor.hourlyRate),
                name: ancestor.name,
              })
            : translate("common.none")
        }
        rules={{
          validate: (rate, { currency }) =>
            parseRate(rate, currency) !== undefined || translate("rates.invalidRate"),
        }}
        inputMode="decimal"
        onSubmitEditing={submitForm}
        trailing={<CurrencyChip currency={currencyField.value} onChange={currencyField.onChange} />}
      />
      <FormTextField
        control={control}
        name="budget"
        label={translate("rates.budget")}
        placeholder={translate("common.none")}
        rules={{
          validate: (budget) =>
            parseBudget(budget) !== undefined || translate("rates.invalidBudget"),
        }}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <Button label={translate("common.save")} disabled={isSubmitting} onPress={submitForm} />
    </SheetForm>
  );
}

type CurrencyChipProps = { currency: string; onChange: (currency: string) => void };

function CurrencyChip({ currency, onChange }: CurrencyChipProps): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.currency}>
      <Chip
        label={currency}
        aria-label={`${translate("rates.currency")}: ${currency}`}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate("rates.currency")}
        items={CURRENCIES.map((code) => ({
          label: code,
          isSelected: code === currency,
          onPress: () => onChange(code),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ currency: { paddingRight: spacing.sm } });
