import { compact, uniq } from "es-toolkit";

import { MAX_NOTES_LENGTH, MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import { findLinks } from "@/lib/links";

/** A task that another app or a link proposes. A missing part is "". */
export type IncomingTask = { title: string; note: string; link: string };

/** Leaves room for the date and context that the user types after a shortened title. */
const SHORTENED_TITLE_LENGTH = 100;

function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // The server rejects half of a surrogate pair.
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd()}…`;
}

export function getLinkLabel(link: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(link)?.[1] ?? link;
}

/** Makes one task of shared content: its first line is the title, and the rest is its note. */
export function parseSharedContent(texts: string[], fileNames: string[]): IncomingTask {
  const text = shortenText(uniq(texts.map((part) => part.trim())).join("\n"), MAX_NOTES_LENGTH);
  // A bare domain, as in "Renew example.com", is part of the sentence.
  const {
    href: link = "",
    start = 0,
    end = 0,
  } = findLinks(text).find((span) => text.startsWith(span.href, span.start)) ?? {};
  const remainder = (text.slice(0, start) + text.slice(end).replace(/^ /, "")).trim();

  const [firstLine = "", ...otherLines] = remainder.split(/\r?\n/);
  if (firstLine.length > MAX_TASK_TITLE_LENGTH) {
    return { title: shortenText(firstLine, SHORTENED_TITLE_LENGTH), note: remainder, link };
  }
  const fallbackTitle = getLinkLabel(link) || (fileNames[0] ?? "").replace(/\.\w+$/, "");
  return { title: firstLine.trim() || fallbackTitle, note: otherLines.join("\n").trim(), link };
}

/** Returns the task's notes. A `note` over the limit is shortened, so that `link` stays whole. */
export function buildNotes({ note, link }: IncomingTask): string {
  const separator = "\n\n";
  const noteLength = Math.max(1, MAX_NOTES_LENGTH - link.length - separator.length);
  return shortenText(
    compact([shortenText(note, noteLength), link]).join(separator),
    MAX_NOTES_LENGTH,
  );
}
