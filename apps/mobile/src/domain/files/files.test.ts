import { MAX_FILE_NAME_LENGTH } from "@/domain/tables/field-limits";
import {
  applyAction,
  buildActionContext,
  buildFile,
  buildFileLink,
  buildFileVersion,
  buildTables,
  buildTask,
  USER_ID,
} from "@/test/builders";

import { renameFile } from "./actions";
import { getFileKind } from "./file-kind";
import { getStorageUsedBytes, listRecentFiles } from "./file-list";
import { findExceededLimit } from "./limits";
import { linkFile, listLinkedTaskIds, listTaskFiles, unlinkFile } from "./links";
import { createUniqueFileName, getVersionName, isSameFileName, preserveExtension } from "./names";

const DELETED_AT = "2027-01-11T09:00:00.000Z";

describe("storage", () => {
  test.each([
    ["every version of an own file", {}, 30],
    ["no version of a deleted file", { deletedAt: DELETED_AT }, 0],
    ["no version of a teammate's file", { ownerId: "user-2" }, 0],
  ])("counts %s", (_, fileFields, expectedBytes) => {
    const { files, fileVersions } = buildTables({
      files: [buildFile({ id: "file-1", ...fileFields })],
      fileVersions: [buildFileVersion({ sizeBytes: 10 }), buildFileVersion({ sizeBytes: 20 })],
    });

    expect(getStorageUsedBytes(files, fileVersions, USER_ID)).toBe(expectedBytes);
  });

  test.each([
    [50, 50, null],
    [51, 0, "file_too_large"],
    [50, 51, "storage_quota_exceeded"],
  ])("%d bytes on top of %d exceed %s", (sizeBytes, usedBytes, expectedLimit) => {
    const limits = { maxFileBytes: 50, storageLimitBytes: 100 };

    expect(findExceededLimit(limits, { sizeBytes, usedBytes })).toBe(expectedLimit);
  });
});

test("a new version moves its file to the top of the list", () => {
  const { files, fileVersions } = buildTables({
    files: [buildFile({ id: "other" }), buildFile({ id: "updated" })],
    fileVersions: [
      buildFileVersion({ fileId: "updated", uploadedAt: "2027-01-01T00:00:00.000Z" }),
      buildFileVersion({ fileId: "other", uploadedAt: "2027-01-02T00:00:00.000Z" }),
      buildFileVersion({ fileId: "updated", version: 2, uploadedAt: "2027-01-03T00:00:00.000Z" }),
    ],
  });

  expect(listRecentFiles(files, fileVersions).map(({ id }) => id)).toEqual(["updated", "other"]);
});

describe("links", () => {
  const ids = { fileId: "file-1", taskId: "task-1" };
  const twiceLinkedData = {
    files: [buildFile({ id: "file-1" })],
    tasks: [buildTask({ id: "task-1" })],
    fileLinks: [buildFileLink(ids), buildFileLink(ids)],
  };

  test("a file that two devices linked is listed once", () => {
    expect(listTaskFiles(buildTables(twiceLinkedData), "task-1")).toHaveLength(1);
  });

  test("unlinking removes the links of both devices", () => {
    const { tables } = applyAction(buildActionContext(twiceLinkedData), (context) =>
      unlinkFile(context, ids),
    );

    expect(listTaskFiles(tables, "task-1")).toEqual([]);
  });

  test("linking a linked file writes nothing", () => {
    expect(linkFile(buildActionContext(twiceLinkedData), ids)).toEqual([]);
  });

  test("a task in Trash is not listed as linked", () => {
    const tasks = [buildTask({ id: "task-1", deletedAt: DELETED_AT })];

    expect(listLinkedTaskIds(buildTables({ ...twiceLinkedData, tasks }), "file-1")).toEqual([]);
  });
});

describe("names", () => {
  test("case and Unicode composition do not make two names differ", () => {
    expect(isSameFileName("Отчёт.PDF".normalize("NFD"), "отчёт.pdf")).toBe(true);
  });

  test.each([
    ["Plan.pdf", ["Plan.pdf"], "Plan (2).pdf"],
    ["Plan.pdf", ["Plan.pdf", "plan (2).pdf"], "Plan (3).pdf"],
    [".env", [".env"], ".env (2)"],
  ])("a copy of %s beside %j is named %s", (name, existingNames, expectedName) => {
    expect(createUniqueFileName(name, existingNames)).toBe(expectedName);
  });

  test("the name of a copy stays within the length limit", () => {
    const name = "a.pdf".padStart(MAX_FILE_NAME_LENGTH, "a");

    expect(createUniqueFileName(name, [name])).toHaveLength(MAX_FILE_NAME_LENGTH);
  });

  test.each([
    ["Offer", "Offer.pdf"],
    ["Minutes 12.01", "Minutes 12.01.pdf"],
    ["Offer.final", "Offer.final.pdf"],
    ["Offer.pdf", "Offer.pdf"],
  ])("renaming Plan.pdf to %s gives %s", (newName, expectedName) => {
    expect(preserveExtension(newName, "Plan.pdf")).toBe(expectedName);
  });

  test.each([
    [".docx", "Offer.docx"],
    [null, "Offer.pdf"],
  ])("a version of Offer.pdf with the extension %s is named %s", (extension, expectedName) => {
    const file = buildFile({ name: "Offer.pdf" });

    expect(getVersionName(file, buildFileVersion({ extension }))).toBe(expectedName);
  });

  test("renaming Plan.pdf to Plan writes nothing", () => {
    expect(renameFile(buildFile({ name: "Plan.pdf" }), "Plan")).toEqual([]);
  });
});

test.each([
  ["application/pdf", "document"],
  ["application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", "spreadsheet"],
  ["text/csv", "spreadsheet"],
  ["application/zip", "archive"],
  ["application/octet-stream", "other"],
])("the kind of %s is %s", (mimeType, expectedKind) => {
  expect(getFileKind(mimeType)).toBe(expectedKind);
});
