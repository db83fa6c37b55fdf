import { isEqual } from "es-toolkit";

import type { ScheduleItem } from "@/domain/schedule/items";
import {
  WORKING_DAY_SECTIONS,
  type WorkingDaySection,
  type WorkingDaySections,
} from "@/domain/schedule/working-day";
import type { RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { createAncestorFinder } from "@/domain/tree/tree-ancestors";

export type SectionRow = {
  kind: "section";
  key: WorkingDaySection;
  taskCount: number;
  isCollapsed: boolean;
};

/** Heads the undated subtasks of the task `taskId`, in the section of that task's own date. */
export type ProjectRow = {
  kind: "project";
  key: string;
  taskId: string;
  isFolded: boolean;
  subtaskCount: number;
  /** The titles of the first subtasks. */
  previewTitles: string[];
};

type FutureOccurrenceRow = { kind: "futureOccurrence"; key: string; item: ScheduleItem };

/** The key of a "task" row is its task's id. */
export type DayRow = SectionRow | ProjectRow | FutureOccurrenceRow | { kind: "task"; key: string };

export type DayListState = {
  collapsedSections: readonly WorkingDaySection[];
  foldedProjectIds: readonly string[];
};

const MIN_GROUP_SIZE = 2;
const PREVIEW_TITLE_COUNT = 3;

function createTaskRow(task: Task): DayRow {
  return { kind: "task", key: task.id };
}

/**
 * Groups `undatedTasks` under their nearest ancestor that is in `datedTasks`, or else under their
 * top-level task. A group does not contain its key.
 */
function groupByProject(
  tasks: RowMap<Task>,
  undatedTasks: Task[],
  datedTasks: ReadonlySet<Task>,
): Map<Task, Task[]> {
  const findProject = createAncestorFinder(
    getTaskTree(tasks),
    ({ depth, row }) => depth === 0 || datedTasks.has(row),
  );
  const subtasksByProject = new Map<Task, Task[]>();
  for (const task of undatedTasks) {
    const project = task.parentId === null ? task : (findProject(task.id) ?? task);
    const subtasks = subtasksByProject.get(project) ?? [];
    if (task !== project) {
      subtasks.push(task);
    }
    subtasksByProject.set(project, subtasks);
  }
  return subtasksByProject;
}

function listProjectRows(project: Task, subtasks: Task[], isFolded: boolean): DayRow[] {
  const projectRow: DayRow = {
    kind: "project",
    key: `project/${project.id}`,
    taskId: project.id,
    isFolded,
    subtaskCount: subtasks.length,
    previewTitles: subtasks.slice(0, PREVIEW_TITLE_COUNT).map(({ title }) => title),
  };
  return isFolded ? [projectRow] : [projectRow, ...subtasks.map(createTaskRow)];
}

function listFutureRows(
  futureItems: readonly ScheduleItem[],
  section: WorkingDaySection,
): DayRow[] {
  return futureItems
    .filter(({ isAllDay }) => section === (isAllDay ? "due" : "scheduled"))
    .map((item) => ({ kind: "futureOccurrence", key: item.key, item }));
}

/**
 * Returns the flat list of Working Day: each section that has tasks, under its heading.
 * `futureItems` are future occurrences of repeating tasks, which follow the tasks of their section.
 */
export function listDayRows(
  tasks: RowMap<Task>,
  sections: WorkingDaySections,
  { collapsedSections, foldedProjectIds }: DayListState,
  futureItems: readonly ScheduleItem[] = [],
): DayRow[] {
  const { overdue, due, scheduled, dueSoon, anytime } = sections;
  const datedTasks = new Set([...overdue, ...due, ...scheduled, ...dueSoon]);
  const listedTasks = new Set([...datedTasks, ...anytime]);
  const subtasksByProject = groupByProject(tasks, anytime, datedTasks);
  const anytimeProjects = [...subtasksByProject.keys()].filter(
    (project) => !datedTasks.has(project),
  );

  const getSubtasks = (project: Task): Task[] => subtasksByProject.get(project) ?? [];
  const listGroupTasks = (project: Task): Task[] =>
    listedTasks.has(project) ? [project, ...getSubtasks(project)] : getSubtasks(project);
  const listGroupRows = (project: Task): DayRow[] =>
    getSubtasks(project).length < MIN_GROUP_SIZE
      ? listGroupTasks(project).map(createTaskRow)
      : listProjectRows(project, getSubtasks(project), foldedProjectIds.includes(project.id));

  return WORKING_DAY_SECTIONS.flatMap((section) => {
    const projects = section === "anytime" ? anytimeProjects : sections[section];
    const futureRows = listFutureRows(futureItems, section);
    const taskCount = projects.flatMap(listGroupTasks).length + futureRows.length;
    if (taskCount === 0) {
      return [];
    }
    const isCollapsed = collapsedSections.includes(section);
    const heading: DayRow = { kind: "section", key: section, taskCount, isCollapsed };
    return isCollapsed ? [heading] : [heading, ...projects.flatMap(listGroupRows), ...futureRows];
  });
}

export function areDayRowsEqual(first: DayRow[], second: DayRow[]): boolean {
  return (
    first.length === second.length &&
    first.every((row, index) =>
      row.kind === "task" ? row.key === second[index]?.key : isEqual(row, second[index]),
    )
  );
}
