import type { FileVersion } from "@/domain/tables/rows";

export type FileKind =
  "image" | "video" | "audio" | "spreadsheet" | "presentation" | "archive" | "document" | "other";

/** The first match applies: the MIME types of office spreadsheets also contain "document". */
const MIME_TYPE_PATTERNS: [FileKind, RegExp][] = [
  ["image", /^image\//],
  ["video", /^video\//],
  ["audio", /^audio\//],
  ["spreadsheet", /spreadsheet|excel|numbers|csv|comma-separated/],
  ["presentation", /presentation|powerpoint|keynote/],
  ["document", /^text\/|pdf|word|document|pages|rtf|epub/],
  ["archive", /zip|x-tar|[.-]rar|compressed/],
];

export function getFileKind(mimeType: string): FileKind {
  return MIME_TYPE_PATTERNS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? "other";
}

/** SVG is excluded: opened from its object URL, it could run scripts in the web app's origin. */
const PREVIEW_MIME_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|avif|heic|heif|bmp)$/;
/** A preview downloads automatically, possibly over a metered connection. */
const MAX_PREVIEW_BYTES = 15 * 1024 ** 2;

export function canPreview({ mimeType, sizeBytes }: FileVersion): boolean {
  return PREVIEW_MIME_TYPE_PATTERN.test(mimeType) && sizeBytes <= MAX_PREVIEW_BYTES;
}
