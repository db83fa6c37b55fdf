import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { useCurrentUser, useTable } from "@/data/store/hooks";
import type { Contact, Task } from "@/domain/rows";
import { listActiveTasks } from "@/domain/tasks/task-tree";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";

/** The form is not virtualized. Contact detail lists the remaining tasks. */
const MAX_VISIBLE_TASKS = 10;

/** The open tasks for and from the event's contact. */
export function MeetingBrief({ contact }: { contact: Contact }): ReactElement {
  const translate = useTranslate();
  const recentlyCompletedIds = useRecentlyCompletedIds();
  const tasks = listActiveTasks(useTable("tasks"), useCurrentUser().id).filter(
    (task) =>
      task.contactId === contact.id &&
      (task.status !== "done" || recentlyCompletedIds.has(task.id)),
  );
  const [tasksByThem, tasksForThem] = partition(tasks, (task) => task.contactRole === "by_them");
  const { id: contactId, name } = contact;

  if (tasks.length === 0)
    return <SectionHeader title={translate("events.brief.empty", { name })} />;
  return (
    <>
      <BriefSection
        title={translate("events.brief.forThem", { name })}
        tasks={tasksForThem}
        contactId={contactId}
      />
      <BriefSection
        title={translate("events.brief.byThem", { name })}
        tasks={tasksByThem}
        contactId={contactId}
      />
    </>
  );
}

type BriefSectionProps = { title: string; tasks: Task[]; contactId: string };

function BriefSection({ title, tasks, contactId }: BriefSectionProps): ReactElement | null {
  const translate = useTranslate();
  if (tasks.length === 0) return null;
  const showAllAction = {
    label: translate("events.brief.showAll", { count: tasks.length }),
    onPress: (): void => router.push({ pathname: "/contact/[id]", params: { id: contactId } }),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={tasks.length > MAX_VISIBLE_TASKS ? showAllAction : undefined}
      />
      {tasks.slice(0, MAX_VISIBLE_TASKS).map((task) => (
        <TaskListItem key={task.id} taskId={task.id} showParent />
      ))}
    </>
  );
}
