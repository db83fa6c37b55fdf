import { sortBy, uniqBy } from "es-toolkit";

import { findSpans, getMatchSpan, maskSpans } from "@/lib/text-span";
import { formatInstant } from "@/lib/time";

import { findNameMatches } from "./name-matches";
import { type OutlineLine, parseOutline } from "./outline";
import { NO_DATE } from "./resolve-fields";
import { parseSchedule } from "./schedule/parse-schedule";
import type { Schedule } from "./schedule/types";
import { getTitle } from "./title";
import type {
  MatchKind,
  ParsedLine,
  ParseOptions,
  QuickAddFields,
  QuickAddMatch,
  TagMatch,
} from "./types";

export const EMPTY_LINE: ParsedLine = {
  title: "",
  indentation: 0,
  matches: [],
  fields: {},
  eventFields: {},
};

const PRIORITY = /(?<!\S)p([1-4])(?![^\s,])/gi;
/** Links, e-mail addresses and unknown tags, which contain no dates. "@3pm" is a time. */
const LITERAL_WORD = /(?<!\S)(?!@\d)\S*(?:[#@]|:\/\/|www\.)[^\s|]+/g;
const QUOTATION = /(?<!\S)["“„«][^"“”„«»]+["“”»]/g;
const TASK_ONLY_KINDS: MatchKind[] = ["priority", "someday"];
/** A longer line cannot become a valid title, and parsing it would delay each keystroke. */
const MAX_PARSED_LINE_LENGTH = 600;

function findPriorityMatches(text: string): TagMatch[] {
  return Array.from(text.matchAll(PRIORITY), (match) => ({
    ...getMatchSpan(match),
    kind: "priority",
    fields: { priority: Number(match[1]) },
  }));
}

/** Whether `match` lies within a dismissed phrase, or sets what the item cannot have. */
function isExcludedMatch(
  text: string,
  match: QuickAddMatch,
  { dismissedPhrases = [], itemType }: ParseOptions,
): boolean {
  const isDismissed = dismissedPhrases.some((phrase) => {
    const start = text.lastIndexOf(phrase, match.start);
    return start >= 0 && start + phrase.length >= match.end;
  });
  return isDismissed || (itemType === "event" && TASK_ONLY_KINDS.includes(match.kind));
}

function getScheduleFields({
  date,
  block,
  estimatedMinutes,
  recurrenceRule,
  isSomeday,
}: Schedule): QuickAddFields {
  return {
    ...(isSomeday && { ...NO_DATE, isSomeday }),
    // A repeat without a time keeps a block that was picked.
    ...(date &&
      (recurrenceRule ? { dueDate: date, recurrenceRule } : { ...NO_DATE, dueDate: date })),
    ...(block && {
      scheduledStart: formatInstant(block.startMs),
      scheduledEnd: formatInstant(block.endMs),
    }),
    ...(estimatedMinutes && { estimatedMinutes }),
  };
}

/** Each parser sees only the text that the earlier ones left, so matches never overlap. */
function parseLine({ text, offset, indentation }: OutlineLine, options: ParseOptions): ParsedLine {
  if (text.length > MAX_PARSED_LINE_LENGTH) {
    return { ...EMPTY_LINE, title: text, indentation };
  }
  const isExcluded = (match: QuickAddMatch): boolean => isExcludedMatch(text, match, options);

  const names = findNameMatches(text, options);
  const plainText = maskSpans(text, [
    ...names,
    ...findSpans(text, LITERAL_WORD),
    ...findSpans(text, QUOTATION),
  ]);
  const priorities = findPriorityMatches(plainText);
  // Of several tags of a kind, the last one counts.
  const tags = uniqBy(
    [...names, ...priorities].filter((tag) => !isExcluded(tag)).reverse(),
    (tag) => tag.kind,
  );
  const {
    schedule,
    matches: scheduleMatches,
    timeText,
  } = parseSchedule(maskSpans(plainText, priorities), {
    ...options,
    isExcluded,
  });

  const matches = sortBy<QuickAddMatch>([...tags, ...scheduleMatches], ["start"]);
  return {
    title: getTitle(text, matches, options.locale),
    timeText,
    indentation,
    matches: matches.map(({ kind, start, end }) => ({
      kind,
      start: start + offset,
      end: end + offset,
    })),
    fields: tags.reduce(
      (fields, tag) => ({ ...fields, ...tag.fields }),
      getScheduleFields(schedule),
    ),
    eventFields: { lastDate: schedule.lastDate, isAllDay: schedule.isAllDay },
  };
}

/** Reads one task or event from each line of `text`. */
export function parseQuickAdd(text: string, options: ParseOptions): ParsedLine[] {
  return parseOutline(text).map((line) => parseLine(line, options));
}

/** Reads `title` as one line, in which a leading dash is no bullet. */
export function parseTitle(title: string, options: ParseOptions): ParsedLine {
  return parseLine({ text: title, offset: 0, indentation: 0 }, options);
}
