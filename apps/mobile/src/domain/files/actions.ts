import { deleteRow, type RowChange, updateRow } from "@/domain/changes";
import type { StoredFile } from "@/domain/rows";

import { keepExtension } from "./names";

export function renameFile(file: StoredFile, name: string): RowChange[] {
  return name === file.name
    ? []
    : [updateRow("files", file.id, { name: keepExtension(name, file.name) })];
}

export function deleteFile(fileId: string): RowChange[] {
  return [deleteRow("files", fileId)];
}
