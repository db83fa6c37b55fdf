import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ChipRow } from "@/components/buttons/ChipRow";
import { EdgeFade } from "@/components/primitives/EdgeFade";
import type { IconName } from "@/components/primitives/Icon";
import { STATUS_FILTERS, type StatusFilter } from "@/domain/filters/filters";
import { TASK_SORTS } from "@/domain/task-list/list-rows";
import { GTD_LISTS, type GtdList } from "@/domain/tasks/gtd-lists";
import { FilterChips } from "@/features/filters/FilterChips";
import { OptionChip } from "@/features/filters/OptionChip";
import { GTD_LIST_ICONS } from "@/features/tasks/gtd-list-icons";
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
  const { options, updateOptions, filter, setFilter } = settings;
  const listName = options.gtdList ?? options.status;
  const isDefaultList = listName === "open";

  function selectList(name: GtdList | StatusFilter): void {
    updateOptions({
      gtdList: GTD_LISTS.find((gtdList) => gtdList === name) ?? null,
      status: STATUS_FILTERS.find((status) => status === name) ?? "open",
    });
  }

  const sortChip = options.view === "flat" && (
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
  const listChip = (
    <OptionChip<GtdList | StatusFilter>
      title={translate("taskList.list")}
      options={[
        ...STATUS_FILTERS.map((value) => ({
          value,
          label: translate(`taskList.statuses.${value}`),
          icon: STATUS_ICONS[value],
        })),
        ...GTD_LISTS.map((value) => ({
          value,
          label: translate(`taskList.lists.${value}`),
          detail: translate(`taskList.empty.${value}.message`),
          icon: GTD_LIST_ICONS[value],
        })),
      ]}
      value={listName}
      isSelected={!isDefaultList}
      onChange={selectList}
      onRemove={isDefaultList ? undefined : (): void => selectList("open")}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow key={listName}>
          {/* The chip of a selected GTD list is first, so that it is visible without scrolling. */}
          {!isDefaultList && listChip}
          {sortChip}
          <FilterChips filter={filter} onChange={setFilter} />
          {isDefaultList && listChip}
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
