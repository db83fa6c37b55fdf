import { deleteRow, type RowChange, updateRow } from "@/domain/changes";
import type { StoredFile } from "@/domain/rows";

import { preserveExtension } from "./names";

export function renameFile(file: StoredFile, name: string): RowChange[] {
  return name === file.name
    ? []
    : [updateRow("files", file.id, { name: preserveExtension(name, file.name) })];
}

export function deleteFile(fileId: string): RowChange[] {
  return [deleteRow("files", fileId)];
}
