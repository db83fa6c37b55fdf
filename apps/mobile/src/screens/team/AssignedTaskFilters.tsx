import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import type { AssignmentStatus } from "@/domain/assignment/assigned-tasks";
import type { TeamMember } from "@/domain/tables/rows";
import { getMemberName } from "@/domain/team/teams";
import { OptionChip } from "@/features/filters/OptionChip";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type Filter = { assigneeId: string | null; status: AssignmentStatus | null };

type AssignedTaskFiltersProps = {
  teammates: TeamMember[];
  filter: Filter;
  onChange: (filter: Filter) => void;
};

export const NO_FILTER: Filter = { assigneeId: null, status: null };

const STATUS_OPTIONS = [null, "assigned", "accepted", "done", "declined"] as const;

export function AssignedTaskFilters({
  teammates,
  filter,
  onChange,
}: AssignedTaskFiltersProps): ReactElement {
  const translate = useTranslate();
  const personOptions = [
    { value: null, label: translate("team.tasks.everyone") },
    ...teammates.map((member) => ({ value: member.userId, label: getMemberName(member) })),
  ];

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={translate("team.tasks.title")} style={styles.title} />
        {teammates.length > 1 && (
          <OptionChip
            title={translate("team.tasks.person")}
            options={personOptions}
            value={filter.assigneeId}
            isSelected={filter.assigneeId !== null}
            onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
          />
        )}
      </View>
      <ChipRow>
        {STATUS_OPTIONS.map((status) => (
          <Chip
            key={status ?? "all"}
            label={translate(status ? `team.statuses.${status}` : "team.tasks.all")}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingTop: spacing.sm, paddingRight: spacing.screen },
  title: { flex: 1, minWidth: "50%", paddingBottom: spacing.xs },
});
