import { compact } from "es-toolkit";

import { parseTitle } from "@/domain/quick-add/parse";
import type { ParsedLine } from "@/domain/quick-add/types";

import { buildTables } from "./builders";

function formatSchedule({ fields, eventFields }: ParsedLine) {
  const { dueDate, scheduledStart, scheduledEnd, estimatedMinutes } = fields;
  return compact([
    dueDate,
    eventFields.lastDate && `to ${eventFields.lastDate}`,
    scheduledStart && `${scheduledStart.slice(11, 16)}-${scheduledEnd?.slice(11, 16)}`,
    estimatedMinutes && `${estimatedMinutes} min`,
    fields.recurrenceRule,
    fields.isSomeday && "someday",
  ]).join(" ");
}

/**
 * Parses `sentence` on Wednesday, 13 January 2027, at 10:00. Square brackets are not typed: they
 * mark the words that are expected to leave the title.
 */
export function parseSentence(locale: string, sentence: string) {
  const line = parseTitle(sentence.replace(/[[\]]/g, ""), {
    ...buildTables(),
    locale,
    timeZone: "UTC",
    nowMs: Date.parse("2027-01-13T10:00:00Z"),
  });
  return { title: line.title, schedule: formatSchedule(line) };
}

export function removeBracketedWords(sentence: string) {
  return sentence.replace(/ ?\[.*?\]/g, "").trim();
}
