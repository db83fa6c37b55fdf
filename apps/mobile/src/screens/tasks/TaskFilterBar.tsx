import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { GTD_LIST_ICONS } from "@/components/tasks/gtd-list-icons";
import { ChipRow } from "@/components/ui/ChipRow";
import { STATUS_FILTERS } from "@/domain/filters";
import { GTD_LISTS } from "@/domain/tasks/gtd-lists";
import { TASK_SORTS } from "@/domain/tasks/list-rows";
import { FilterChips } from "@/features/filters/FilterChips";
import { OptionChip } from "@/features/filters/OptionChip";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

import type { TaskListSettings } from "./use-task-list-settings";

type TaskFilterBarProps = { settings: TaskListSettings; trailing: ReactNode };

export function TaskFilterBar({ settings, trailing }: TaskFilterBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { options, updateOptions, filter, setFilter } = settings;

  const sortChip = options.view === "flat" && (
    <OptionChip
      icon="swap-vertical"
      title={translate("taskList.sortBy")}
      options={TASK_SORTS.map((value) => ({ value, label: translate(`taskList.sorts.${value}`) }))}
      value={options.sort}
      isSelected={options.sort !== "order"}
      onChange={(sort) => updateOptions({ sort })}
    />
  );
  const statusChip = (
    <OptionChip
      title={translate("taskList.status")}
      options={STATUS_FILTERS.map((value) => ({
        value,
        label: translate(`taskList.statuses.${value}`),
      }))}
      value={options.status}
      isSelected={options.status !== "open"}
      onChange={(status) => updateOptions({ status })}
    />
  );
  const gtdChip = (
    <OptionChip
      title={translate("taskList.list")}
      options={GTD_LISTS.map((value) => ({
        value,
        label: translate(`taskList.lists.${value}`),
        detail: translate(`taskList.empty.${value}.message`),
        icon: GTD_LIST_ICONS[value],
      }))}
      value={options.gtdList}
      isSelected={options.gtdList !== null}
      onChange={(gtdList) => updateOptions({ gtdList })}
      onRemove={options.gtdList ? (): void => updateOptions({ gtdList: null }) : undefined}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow key={options.gtdList}>
          {/* A chosen list comes first, where it cannot be scrolled out of view and forgotten. */}
          {options.gtdList !== null && gtdChip}
          {sortChip}
          <FilterChips filter={filter} onChange={setFilter} />
          {options.gtdList === null && statusChip}
          {options.gtdList === null && gtdChip}
        </ChipRow>
      </View>
      <View style={styles.divider} />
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
  divider: {
    alignSelf: "center",
    width: sizes.hairline,
    height: sizes.chip,
    backgroundColor: colors.separator,
  },
}));
