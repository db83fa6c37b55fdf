import { router } from "expo-router";
import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useTable } from "@/data/hooks/rows";
import { getContactTasks } from "@/domain/contacts/contact-tasks";
import type { Contact, Task } from "@/domain/tables/rows";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";

/** The form is not virtualized. Contact detail lists the remaining tasks. */
const MAX_VISIBLE_TASKS = 10;

/** The open tasks for and from the event's contact. */
export function MeetingBrief({ contact }: { contact: Contact }): ReactElement {
  const translate = useTranslate();
  const recentlyCompletedIds = useRecentlyCompletedIds();
  const isListed = (task: Task): boolean =>
    task.status !== "done" || recentlyCompletedIds.has(task.id);
  const tasksByRole = getContactTasks(useTable("tasks"), contact.id);
  const tasksForThem = tasksByRole.for_them.filter(isListed);
  const tasksByThem = tasksByRole.by_them.filter(isListed);
  const { id: contactId, name } = contact;

  if (tasksForThem.length + tasksByThem.length === 0) {
    return <SectionHeader title={translate("events.brief.empty", { name })} />;
  }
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
  if (tasks.length === 0) {
    return null;
  }
  const showAllAction = {
    label: translate("events.brief.showAll", { count: tasks.length }),
    onPress: (): void => router.navigate({ pathname: "/contact/[id]", params: { id: contactId } }),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={tasks.length > MAX_VISIBLE_TASKS ? showAllAction : undefined}
      />
      {tasks.slice(0, MAX_VISIBLE_TASKS).map((task) => (
        <TaskListItem key={task.id} taskId={task.id} showParent isContactHidden />
      ))}
    </>
  );
}
