import type { COMMON_WORDS } from "./common";

/**
 * Phrases separated by commas, in which `(a|b)` is a choice and `[a|b]` an optional choice.
 * Choices do not nest. They match in any case, without accents, and with "ae", "oe" and "ue" for the
 * umlauts.
 */
export type WordList = string;

/** The words that stand for each key. */
export type WordTable<Key extends string | number = number> = Partial<Record<Key, WordList>>;

export type DayPart = "dawn" | "morning" | "noon" | "afternoon" | "evening" | "night";
export type PeriodEdge = "start" | "middle" | "end";
export type PeriodName =
  "day" | "twoDays" | "week" | "fortnight" | "month" | "quarter" | "halfYear" | "year";

/** "this" includes today, "coming" excludes it, and "next" is in the next calendar week. */
export type WeekdayModifier = "last" | "this" | "coming" | "next" | "afterNext";

type NumberWords = {
  numbers: WordTable;
  ordinals: WordTable;
  ordinalSuffixes: WordList;
  /** The indefinite articles, which count as 1 before a unit. */
  one: WordList;
  /** Words that make the number before them a quantity instead of a day or an hour. */
  countedNouns: WordList;
  /** Words that make the range of plain numbers after them a quantity: "invite 15-20". */
  countMarkers: WordList;
  /** Nouns that a range before them counts, unless a noun or a verb follows: "15-20 kids". */
  countedObjects: WordList;
  /** Words that make the ordinal before them a rank, as in "3rd floor". */
  rankedNouns: WordList;
  /** Words that make the number after them a label, as in "pages 10-12". */
  numberLabels: WordList;
  /** Like `numberLabels`, but only for a plain number: "room 4 - 2pm", unlike "room 14:30". */
  weakNumberLabels: WordList;
};

type JoiningWords = {
  and: WordList;
  or: WordList;
  of: WordList;
  between: WordList;
  rangeStart: WordList;
  rangeEnd: WordList;
};

type DayWords = {
  dayPrepositions: WordList;
  /** Prepositions of weekdays and dates only: "on" belongs to the title in "turn it on today". */
  datePrepositions: WordList;
  /** Prepositions that often belong to a later noun, as in "for Monday meetings". */
  weakDayPrepositions: WordList;
  startPrepositions: WordList;
  endPrepositions: WordList;
  /** These end only a repeat. Elsewhere they belong to a verb: "talk it through tomorrow". */
  repeatEndPrepositions: WordList;
  monthPrepositions: WordList;
  /** May precede the number of a day. */
  dayArticles: WordList;
  /** After these, a number is a day even without an ordinal suffix. */
  cardinalDayMarkers: WordList;
  /** May follow a day without changing it. */
  dayFillers: WordList;
  /** Means today, unless another day is named with it. */
  endOfDay: WordList;
  /** By days from today. */
  relativeDays: WordTable;
  /** By weeks from this one. */
  relativeWeeks: WordTable;
  relativeWeekends: WordTable;
  relativeMonths: WordTable;
  relativeYears: WordTable;
  /** 0 is Sunday. */
  weekdays: WordTable;
  modifiersBeforeWeekday: WordTable<WeekdayModifier>;
  modifiersAfterWeekday: WordTable<WeekdayModifier>;
  /** 1 is January. */
  months: WordTable;
  /** By `MM-DD`. */
  holidays: WordTable<string>;
  /** Refer to a day without giving the item a date, so a time next to them is not today's. */
  unresolvedDays: WordList;
  periods: WordTable<PeriodName>;
  workingDay: WordList;
  /** Precede a period or a month. */
  periodEdges: WordTable<PeriodEdge>;
  /** Whole phrases for the last day of a period. */
  periodEnds: WordTable<PeriodName>;
  monthEdges: WordTable<PeriodEdge>;
  /** Precede a delay, as in "in 3 days". */
  delayPrepositions: WordList;
  /** Follow a delay, as in "3 days from now". */
  fromNow: WordList;
  /** Join a delay to the day that it counts from, as in "a week on Friday". */
  delayOrigins: WordList;
  /** Follow a day and add a week to it, as in "Friday week". */
  weekLater: WordList;
  allDay: WordList;
  someday: WordList;
};

type TimeWords = {
  timePrepositions: WordList;
  /** Prepositions after which a plain number is no hour, as in "table for 4". */
  weakTimePrepositions: WordList;
  /** May precede each hour of a range, as in "de las 10 a las 12". */
  hourArticles: WordList;
  singularHourArticles: WordList;
  /** By hour. */
  namedTimes: WordTable;
  /** By the minutes that they add to the hour. */
  minutesBeforeHour: WordTable;
  minutesAfterHour: WordTable;
  clockWords: WordList;
  /** Follow both a time, as in "14h", and a length, as in "2h". */
  hourSymbols: WordList;
  /** By the first hour of their half of the day. */
  meridiems: WordTable;
  /** May follow a time without changing it. */
  timeFillers: WordList;
  /** Follow a day, as in "Friday evening". */
  dayParts: WordTable<DayPart>;
  /** Stand anywhere, as in "in the evening". */
  adverbialDayParts: WordTable<DayPart>;
  /** Include the day, as in "tonight". */
  todayParts: WordTable<DayPart>;
  /** Titles that show which half of the day an hour is in. */
  activities: WordTable<"morning" | "evening">;
  durationPrepositions: WordList;
  /** Prepositions of a length that counts only in a line with a time. */
  weakDurationPrepositions: WordList;
  approximately: WordList;
  hours: WordList;
  minutes: WordList;
  /** By minutes. */
  namedDurations: WordTable;
  /** By the minutes that they add to a number of hours. */
  hourFractions: WordTable;
  durationFillers: WordList;
};

type RepeatWords = {
  every: WordList;
  everyOther: WordList;
  /** Precedes a period, as in "once a week". */
  oncePer: WordList;
  frequencies: WordTable<PeriodName>;
  last: WordList;
  except: WordList;
  times: WordList;
  /** Precedes the period that a repeat lasts, as in "for the next 3 weeks". */
  theNext: WordList;
  /** Precede a weekday and make it a repeat. */
  habitualMarkers: WordList;
  /** Precede a range of weekdays and make it a repeat. */
  habitualRangeStart: WordList;
  habitualWeekdays: WordTable;
  /** Imply a repeat, as in "Monday evenings". */
  habitualDayParts: WordTable<DayPart>;
  /** By their weekdays, separated by commas. */
  weekdayGroups: WordTable<string>;
  habitualWeekdayGroups: WordTable<string>;
};

type TitleWords = {
  /** Names and idioms in which no word is a date. */
  names: WordList;
  /** Phrases that are also ordinary words, and so need a preposition if a noun follows. */
  ambiguousPhrases: WordList;
  /** A phrase that follows one of these describes something, as in "the Monday meeting". */
  attributeMarkers: WordList;
  /** Words that a preceding date cannot describe. */
  functionWords: WordList;
  /** With these verbs, "from A to B" is a change and no range, and "um 3" no time. */
  changeVerbs: WordList;
  /** Verbs whose object can be a day, as in "plan next week". */
  planningVerbs: WordList;
  /** With these, "Monday to Friday" is one range of days and no repeat. */
  absences: WordList;
  streetTypes: WordList;
  /** A name that follows one of these is part of the title. */
  namePrepositions: WordList;
};

type Grammar = {
  /** Whether the rest of the clause follows a date, as in "Miete Freitag zahlen". */
  isVerbFinal: boolean;
  /** With "12h", "at 20" is no time. With "24h", "5:30" and "6 Uhr" are in the morning. */
  clockStyle: "12h" | "mixed" | "24h";
  /** Whether a month's name can precede the day, as in "March 3". */
  allowsMonthNameFirst: boolean;
  /** Matches the first part of a folded compound word, such as "dienstagabend". */
  compoundPrefix?: RegExp;
};

/** Everything that the parser knows about one language. */
export type Vocabulary = typeof COMMON_WORDS &
  NumberWords &
  JoiningWords &
  DayWords &
  TimeWords &
  RepeatWords &
  TitleWords &
  Grammar;
