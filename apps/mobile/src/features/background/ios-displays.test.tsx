import { buildWidgetTimeline } from "@/features/widgets/widget-timeline";
import { createTimerDisplay } from "@/platform/timer-display/timer-display";
import { createWidgetHost } from "@/platform/widgets/widget-host";
import { buildActionContext, buildTask, TODAY } from "@/test/builders";
import { widgetExtension } from "@/test/widget-extension";

const timer = {
  title: "Site map",
  caption: "Running since 09:00",
  startedAt: `${TODAY}T09:00:00.000Z`,
};

test("Today changes at midnight without the app", async () => {
  const context = buildActionContext({
    tasks: [buildTask({ title: "Pay the rent", dueDate: "2027-01-13" })],
  });

  await createWidgetHost()!.showTimeline(buildWidgetTimeline(context));

  expect(widgetExtension.listTexts("Today")).toEqual(["Today", "Nothing planned today"]);
  expect(widgetExtension.listTexts("Today", Date.parse("2027-01-13"))).toContain("Pay the rent");
});

test.each(["Today", "Next"])("%s renders as a placeholder without content", (widgetName) => {
  createWidgetHost();

  expect(widgetExtension.listTexts(widgetName)).toEqual([]);
});

test("the Live Activity counts from the timer's start", async () => {
  await createTimerDisplay()!.showTimer(timer);

  expect(widgetExtension.listActivities()).toEqual([
    ["Site map", "Running since 09:00", timer.startedAt],
  ]);
});

test("a new process reuses the Live Activity of the previous one", async () => {
  await createTimerDisplay()!.showTimer(timer);

  await createTimerDisplay()!.showTimer({ ...timer, title: "Logo" });

  expect(widgetExtension.listActivities()).toEqual([expect.arrayContaining(["Logo"])]);
});

test("a new process ends the Live Activity of a timer that has stopped", async () => {
  await createTimerDisplay()!.showTimer(timer);

  await createTimerDisplay()!.showTimer(null);

  expect(widgetExtension.listActivities()).toEqual([]);
});

test("a refused Live Activity starts at the next update", async () => {
  const display = createTimerDisplay()!;
  widgetExtension.areActivitiesEnabled = false;
  await display.showTimer(timer);

  widgetExtension.areActivitiesEnabled = true;
  await display.showTimer(timer);

  expect(widgetExtension.listActivities()).toHaveLength(1);
});
