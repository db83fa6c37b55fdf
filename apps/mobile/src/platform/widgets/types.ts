// iOS stores this content in UserDefaults, which throws on null. A missing text is "" instead.
import type { ColorName } from "@/theme/colors";

export type WidgetTaskKey = {
  rowId: string;
  /** Distinguishes the occurrences of a repeating task. */
  occurrence: string;
};

export type WidgetTask = WidgetTaskKey & {
  title: string;
  time: string;
  url: string;
  colorName: ColorName;
  /** The accessible name of the circle. */
  completeLabel: string;
  /** Completing the task raises a question, so its circle opens the app. */
  needsApp: boolean;
};

export type TodayContent = {
  title: string;
  progress: string;
  tasks: WidgetTask[];
  /** Shown when `tasks` is empty. */
  emptyMessage: string;
  url: string;
  addLabel: string;
  addUrl: string;
};

export type NextContent = { heading: string; title: string; footer: string; url: string };

/** What the widgets show from `startMs` until the next entry starts. */
export type WidgetEntry = { startMs: number; today: TodayContent; next: NextContent };

/** `completedTask` is the task whose circle was pressed. Without it, the system wants a refresh. */
export type WidgetEventHandler = (completedTask?: WidgetTaskKey) => Promise<void>;

export type WidgetHost = {
  /** `timeline` is in start order, and its first entry has started. */
  showTimeline: (timeline: WidgetEntry[]) => Promise<void>;
  /** Only Android runs the app for a widget. It must be called when the entry module loads. */
  registerEventHandler?: (handler: WidgetEventHandler) => void;
};
