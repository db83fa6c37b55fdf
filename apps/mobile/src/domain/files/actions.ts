import { deleteRow, type RowChange, updateRow } from "@/domain/changes/changes";
import type { StoredFile } from "@/domain/tables/rows";

import { preserveExtension } from "./names";

export function renameFile(file: StoredFile, name: string): RowChange[] {
  const fullName = preserveExtension(name, file.name);
  return fullName === file.name ? [] : [updateRow("files", file.id, { name: fullName })];
}

export function deleteFile(fileId: string): RowChange[] {
  return [deleteRow("files", fileId)];
}
