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

/** Heads the undated subtasks of the top-level task `taskId`, which may itself have a date. */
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

function groupByProject(tasks: RowMap<Task>, listedTasks: Task[]): Map<Task, Task[]> {
  const findProject = createAncestorFinder(getTaskTree(tasks), ({ depth }) => depth === 0);
  const tasksByProject = new Map<Task, Task[]>();
  for (const task of listedTasks) {
    const project = task.parentId === null ? task : (findProject(task.id) ?? task);
    const group = tasksByProject.get(project) ?? [];
    group.push(task);
    tasksByProject.set(project, group);
  }
  return tasksByProject;
}

function listProjectRows(project: Task, group: Task[], isFolded: boolean): DayRow[] {
  const subtasks = group[0] === project ? group.slice(1) : group;
  if (subtasks.length < MIN_GROUP_SIZE) {
    return group.map(createTaskRow);
  }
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
  const listTaskRows = (section: WorkingDaySection): DayRow[] =>
    section === "anytime"
      ? Array.from(groupByProject(tasks, sections.anytime)).flatMap(([project, group]) =>
          listProjectRows(project, group, foldedProjectIds.includes(project.id)),
        )
      : sections[section].map(createTaskRow);

  return WORKING_DAY_SECTIONS.flatMap((section) => {
    const futureRows = listFutureRows(futureItems, section);
    const taskCount = sections[section].length + futureRows.length;
    if (taskCount === 0) {
      return [];
    }
    const isCollapsed = collapsedSections.includes(section);
    const heading: DayRow = { kind: "section", key: section, taskCount, isCollapsed };
    return isCollapsed ? [heading] : [heading, ...listTaskRows(section), ...futureRows];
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
