import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { darkColors, lightColors } from "@/theme/colors";

import { COMPLETE_ACTION, NextLayout, TodayLayout, type WidgetColors } from "./android-layouts";
import type { WidgetEntry, WidgetHost, WidgetTaskKey } from "./types";

function drawWidget(
  widgetName: string,
  render: (colors: WidgetColors) => ReactElement,
): Promise<void> {
  return requestWidgetUpdate({
    widgetName,
    renderWidget: () => ({
      light: render(lightColors as WidgetColors),
      dark: render(darkColors as WidgetColors),
    }),
  });
}

export function createWidgetHost(): WidgetHost {
  let shownEntry: WidgetEntry | undefined;

  return {
    // Android has no timelines. It asks for a refresh every 30 minutes instead.
    showTimeline: async ([entry]) => {
      if (!entry || isEqual(entry, shownEntry)) {
        return;
      }
      shownEntry = entry;
      await Promise.all([
        drawWidget("Today", (colors) => TodayLayout({ content: entry.today, colors })),
        drawWidget("Next", (colors) => NextLayout({ content: entry.next, colors })),
      ]);
    },
    registerEventHandler: (handler) =>
      registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
        if (widgetAction === "WIDGET_DELETED") {
          return;
        }
        // A new or resized widget must be drawn even if its content is the same.
        shownEntry = undefined;
        await handler(
          clickAction === COMPLETE_ACTION ? (clickActionData as WidgetTaskKey) : undefined,
        );
      }),
  };
}
