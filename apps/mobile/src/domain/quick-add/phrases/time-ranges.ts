import type { Scanner } from "@/domain/quick-add/scanner/scanner";
import { MINUTES_PER_HOUR } from "@/lib/time";

import { isPlainHour, type Notation, readClockTime, type TypedTime } from "./clock-times";
import { isAfterNumberLabel } from "./numbers";
import type { TimeOfDay } from "./types";

export type TypedTimeOfDay = {
  time: TimeOfDay & { start: TypedTime; end?: TypedTime };
  notation: Notation;
};

const NOTATIONS_BY_CLARITY: Notation[] = ["marked", "clock", "number"];

/** Reads the time after "until", but not the start of a date: "5 Feb", "15.03", "20.". */
export function readEndTime(scanner: Scanner): TypedTime | undefined {
  const { hourArticles, cardinalDayMarkers, months, ordinalSuffixes, clockStyle } = scanner.words;
  const followsDayMarker = scanner.isAfter(cardinalDayMarkers);
  scanner.skip(hourArticles);
  const end = readClockTime(scanner);
  if (!end || !scanner.isAtWordEnd()) {
    return undefined;
  }
  const hasMonthDigits = clockStyle !== "12h" && end.minute % MINUTES_PER_HOUR !== 0;
  const hasDateForm =
    followsDayMarker ||
    hasMonthDigits ||
    scanner.isAt(months) ||
    (scanner.isAttached() && scanner.isAt(ordinalSuffixes));
  return end.notation === "number" && hasDateForm ? undefined : end;
}

/** Whether the number at `startIndex` belongs to the title: "room 4 - 2pm", "bus 12 a las 3". */
function isNumberBeforeTime(scanner: Scanner, startIndex: number): boolean {
  const { rangeStart, hourArticles, between, dash, weakNumberLabels } = scanner.words;
  const isIntroduced = [rangeStart, hourArticles, between].some((words) =>
    scanner.isAfter(words, startIndex),
  );
  if (isIntroduced || scanner.isAttached()) {
    return false;
  }
  return scanner.isAt(dash)
    ? scanner.isAfter(weakNumberLabels, startIndex) || isAfterNumberLabel(scanner, startIndex)
    : scanner.isAt(hourArticles, scanner.index + 1);
}

/** Reads "3pm", "3-5pm" or "3pm EST". `rangeEnd` joins the two times of a range. */
export function readTimeOfDay(
  scanner: Scanner,
  rangeEnd = scanner.words.rangeEnd,
): TypedTimeOfDay | undefined {
  const { hourArticles, dash, timeZones } = scanner.words;
  const startIndex = scanner.index;
  const startHasArticle = scanner.isAfter(hourArticles);
  const start = readClockTime(scanner);
  if (!start) {
    return undefined;
  }
  const end = scanner.read(() => {
    if (
      (isPlainHour(start) && isNumberBeforeTime(scanner, startIndex)) ||
      !scanner.skip(rangeEnd)
    ) {
      return undefined;
    }
    // A number in another form than the start is a count: "3pm - 2 tickets", "a las 5 a 3 clientes".
    const changesForm = startHasArticle
      ? !scanner.isAt(hourArticles) && !scanner.isAttached()
      : start.notation !== "number" && scanner.isAfter(dash) && !scanner.isAttached();
    const time = readEndTime(scanner);
    return changesForm && time?.notation === "number" && scanner.isAtContentWord()
      ? undefined
      : time;
  });
  const notation =
    NOTATIONS_BY_CLARITY.find((value) => value === start.notation || value === end?.notation) ??
    "number";
  return { time: { start, end, timeZone: scanner.readKey(timeZones) }, notation };
}
