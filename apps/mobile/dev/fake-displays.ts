import type { RunningTimer, TimerDisplay } from "@/platform/timer-display/types";
import type { WidgetEntry, WidgetHost } from "@/platform/widgets/types";

/** Records what the widgets and the timer's notification or Live Activity would show. */
export class FakeDisplays implements WidgetHost, TimerDisplay {
  timeline: WidgetEntry[] = [];
  timer: RunningTimer | null = null;

  async showTimeline(timeline: WidgetEntry[]): Promise<void> {
    this.timeline = timeline;
  }

  async showTimer(timer: RunningTimer | null): Promise<void> {
    this.timer = timer;
  }
}
