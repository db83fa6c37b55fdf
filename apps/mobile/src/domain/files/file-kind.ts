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
