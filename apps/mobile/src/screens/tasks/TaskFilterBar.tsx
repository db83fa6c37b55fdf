import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ChipRow } from "@/components/buttons/ChipRow";
import { EdgeFade } from "@/components/primitives/EdgeFade";
import type { IconName } from "@/components/primitives/Icon";
import { STATUS_FILTERS, type StatusFilter } from "@/domain/filters/filters";
import { TASK_SORTS } from "@/domain/task-list/list-rows";
import { FilterChips } from "@/features/filters/FilterChips";
import { OptionChip } from "@/features/filters/OptionChip";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

import type { TaskListSettings } from "./use-task-list-settings";

type TaskFilterBarProps = { settings: TaskListSettings; trailing: ReactNode };

const STATUS_ICONS: Record<StatusFilter, IconName> = {
  open: "ellipse-outline",
  done: "checkmark-circle-outline",
  all: "layers-outline",
};

export function TaskFilterBar({ settings, trailing }: TaskFilterBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { tab, options, updateOptions, filter, setFilter } = settings;

  const sortChip = options.view === "flat" && tab !== "upcoming" && (
    <OptionChip
      icon="swap-vertical"
      title={translate("taskList.sortBy")}
      options={TASK_SORTS.map((value) => ({ value, label: translate(`taskList.sorts.${value}`) }))}
      value={options.sort}
      isSelected={options.sort !== "order"}
      isLabelHidden={options.sort === "order"}
      onChange={(sort) => updateOptions({ sort })}
    />
  );
  const statusChip = tab === "all" && (
    <OptionChip
      title={translate("taskList.status")}
      options={STATUS_FILTERS.map((value) => ({
        value,
        label: translate(`taskList.statuses.${value}`),
        icon: STATUS_ICONS[value],
      }))}
      value={options.status}
      isSelected={options.status !== "open"}
      onChange={(status) => updateOptions({ status })}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow>
          {statusChip}
          {sortChip}
          <FilterChips filter={filter} onChange={setFilter} />
        </ChipRow>
        <EdgeFade />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingBottom: spacing.xs,
    paddingRight: spacing.xs + spacing.xxs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.separator,
  },
  chips: { flex: 1 },
}));
