import { isEqual } from "es-toolkit";
import { createWidget, type WidgetTimelineEntry } from "expo-widgets";

import { darkColors, lightColors } from "@/theme/colors";

import { type LayoutProps, NextLayout, TodayLayout } from "./ios-layouts";
import type { WidgetEntry, WidgetHost } from "./types";

const PALETTES = { light: lightColors, dark: darkColors };

/** Returns the entries at which the content of the widget `name` changes. */
function listEntries<Name extends "today" | "next">(
  timeline: WidgetEntry[],
  name: Name,
): WidgetTimelineEntry<LayoutProps<WidgetEntry[Name]>>[] {
  return timeline
    .filter((entry, index) => !isEqual(entry[name], timeline[index - 1]?.[name]))
    .map((entry) => ({
      date: new Date(entry.startMs),
      props: { content: entry[name], palettes: PALETTES },
    }));
}

export function createWidgetHost(): WidgetHost {
  const todayWidget = createWidget("Today", TodayLayout);
  const nextWidget = createWidget("Next", NextLayout);
  let shownTimeline: WidgetEntry[] = [];

  return {
    showTimeline: async (timeline) => {
      // iOS rations the reloads that a background app causes.
      if (isEqual(timeline, shownTimeline)) {
        return;
      }
      todayWidget.updateTimeline(listEntries(timeline, "today"));
      nextWidget.updateTimeline(listEntries(timeline, "next"));
      shownTimeline = timeline;
    },
  };
}
