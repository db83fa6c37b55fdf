import { uniq } from "es-toolkit";

import { type ActionContext, createRow, deleteRow, type RowChange } from "@/domain/changes/changes";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import {
  type FileLink,
  findActiveRow,
  listActiveRows,
  type StoredFile,
  type Tables,
} from "@/domain/tables/rows";
import { findActiveTask } from "@/domain/tasks/task-tree";

type LinkedIds = Pick<FileLink, "fileId" | "taskId">;

// Two devices can link the same file and task, so each function here handles duplicate links.

const indexLinksByTask = createRowIndex<FileLink>((link) => link.taskId);

export function listTaskFiles({ files, fileLinks }: Tables, taskId: string): StoredFile[] {
  const links = listIndexedRows(indexLinksByTask(fileLinks), taskId);
  return uniq(links.flatMap((link) => findActiveRow(files, link.fileId) ?? []));
}

export function listLinkedTaskIds({ tasks, fileLinks }: Tables, fileId: string): string[] {
  const links = listActiveRows(fileLinks).filter((link) => link.fileId === fileId);
  return uniq(links.flatMap((link) => findActiveTask(tasks, link.taskId)?.id ?? []));
}

export function linkFile({ tables, createId }: ActionContext, ids: LinkedIds): RowChange[] {
  return listLinks(tables, ids).length > 0 ? [] : [createRow("fileLinks", createId(), ids)];
}

export function unlinkFile({ tables }: ActionContext, ids: LinkedIds): RowChange[] {
  return listLinks(tables, ids).map((link) => deleteRow("fileLinks", link.id));
}

function listLinks({ fileLinks }: Tables, { fileId, taskId }: LinkedIds): FileLink[] {
  const links = listIndexedRows(indexLinksByTask(fileLinks), taskId);
  return links.filter((link) => link.fileId === fileId);
}

/** Also true after the link has been deleted, until it is purged. */
export function wasLinked({ fileLinks }: Tables, { fileId, taskId }: LinkedIds): boolean {
  return fileLinks.values().some((link) => link.fileId === fileId && link.taskId === taskId);
}
