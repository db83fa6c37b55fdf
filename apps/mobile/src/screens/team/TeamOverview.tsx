import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { filterAssignedTasks, listAssignedTasks } from "@/domain/assignment/assigned-tasks";
import type { Task, Team, TeamMember } from "@/domain/tables/rows";
import { listMembers } from "@/domain/team/teams";
import { useMarkMessagesRead } from "@/features/messages/use-mark-messages-read";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { AssignedTaskFilters, NO_FILTER } from "./AssignedTaskFilters";
import { AssignedTaskItem } from "./AssignedTaskItem";
import { MemberList } from "./MemberList";
import { ReceivedTaskList } from "./ReceivedTaskList";

type TeamOverviewProps = { team: Team; header: ReactElement; onInvite: () => void };

/** The members of `team`, and the tasks that they and the user assigned to each other. */
export function TeamOverview({ team, header, onInvite }: TeamOverviewProps): ReactElement {
  const userId = useCurrentUser().id;
  const today = useToday();
  const pullToRefresh = usePullToRefresh();
  const members = listMembers(useTable("teamMembers"), team.id);
  const assignedTasks = listAssignedTasks(useTable("tasks"), userId);
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const listRef = useRef<FlatList<Task>>(null);
  const [tasksOffset, setTasksOffset] = useState(0);
  useMarkMessagesRead(team.id);

  const teammates = members.filter(
    (member) => member.status === "active" && member.userId !== userId,
  );
  const teammateIds = teammates.map((member) => member.userId);
  const filter = teammateIds.includes(chosenFilter.assigneeId)
    ? chosenFilter
    : { ...chosenFilter, assigneeId: null };
  const teamTasks = filterAssignedTasks(assignedTasks, { assigneeIds: teammateIds, status: null });
  const visibleTasks = filterAssignedTasks(teamTasks, {
    assigneeIds: filter.assigneeId ? [filter.assigneeId] : teammateIds,
    status: filter.status,
  });

  function showMemberTasks(member: TeamMember): void {
    setFilter({ assigneeId: member.userId, status: null });
    listRef.current?.scrollToOffset({ offset: tasksOffset });
  }

  return (
    <ScreenFlatList
      {...LONG_LIST_PROPS}
      ref={listRef}
      data={visibleTasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => (
        <AssignedTaskItem task={item} teammateId={item.assigneeId} today={today} />
      )}
      ListHeaderComponent={
        <>
          <View onLayout={(event) => setTasksOffset(event.nativeEvent.layout.height)}>
            {header}
            <MemberList team={team} members={members} onShowTasks={showMemberTasks} />
            <ReceivedTaskList ownerIds={teammateIds} today={today} />
          </View>
          {teamTasks.length > 0 && (
            <AssignedTaskFilters teammates={teammates} filter={filter} onChange={setFilter} />
          )}
        </>
      }
      ListEmptyComponent={
        <NoTasks
          hasTeammates={teammates.length > 0}
          isFiltered={teamTasks.length > 0}
          onInvite={onInvite}
          onClearFilter={() => setFilter(NO_FILTER)}
        />
      }
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}

type NoTasksProps = {
  hasTeammates: boolean;
  isFiltered: boolean;
  onInvite: () => void;
  onClearFilter: () => void;
};

function NoTasks({
  hasTeammates,
  isFiltered,
  onInvite,
  onClearFilter,
}: NoTasksProps): ReactElement {
  const translate = useTranslate();
  if (!hasTeammates) {
    return (
      <EmptyState
        icon="person-add-outline"
        title={translate("team.tasks.noTeammatesTitle")}
        message={translate("team.tasks.noTeammatesMessage")}
        action={{ label: translate("team.invite.colleague"), onPress: onInvite }}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={translate("team.tasks.noMatch")}
      action={{ label: translate("team.tasks.showAll"), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="paper-plane-outline"
      title={translate("team.tasks.emptyTitle")}
      message={translate("team.tasks.emptyMessage")}
      action={{ label: translate("trash.openTasks"), onPress: () => router.dismissTo("/tasks") }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
});
