import { runInNewContext } from "node:vm";

type LayoutNode = { type: string; props: { children?: unknown; date?: Date } };
type TimelineEntry = { date: Date; props: object };

const VIEW_NAMES = ["HStack", "Image", "Link", "Spacer", "Text", "VStack"];

/** Runs `layout` as the extension does: from its source text, with no access to the app's modules. */
function evaluateLayout(layout: string, props: object) {
  const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps });
  const globals = {
    ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return runInNewContext(`(${layout})`, globals)(props, { widgetFamily: "systemMedium" });
}

function listNodeTexts(node: LayoutNode): string[] {
  const { children, date } = node.props;
  if (node.type === "Text") {
    return [date?.toISOString() ?? children].filter(Boolean);
  }
  return [children].flat(Infinity).filter(Boolean).flatMap(listNodeTexts);
}

/** WidgetKit and ActivityKit, behind the functions of expo-widgets that the app calls. */
class WidgetExtension {
  areActivitiesEnabled = true;
  private readonly layouts = new Map<string, string>();
  private readonly timelines = new Map<string, TimelineEntry[]>();
  private readonly activities = new Set<{ props: object }>();

  readonly module = {
    createWidget: (name: string, layout: string) => {
      this.layouts.set(name, layout);
      return { updateTimeline: (entries: TimelineEntry[]) => this.storeTimeline(name, entries) };
    },
    createLiveActivity: (name: string, layout: string) => {
      this.layouts.set(name, layout);
      return {
        start: (props: object) => this.startActivity(props),
        getInstances: () =>
          [...this.activities].map((activity) => ({
            update: async (props: object) => Object.assign(activity, { props }),
            end: async () => this.activities.delete(activity),
          })),
      };
    },
  };

  resetState() {
    this.areActivitiesEnabled = true;
    this.timelines.clear();
    this.activities.clear();
  }

  /** Returns the texts that the widget shows at `timeMs`, without the app running again. */
  listTexts(widgetName: string, timeMs = Date.now()) {
    const entry = this.timelines.get(widgetName)?.findLast(({ date }) => date.getTime() <= timeMs);
    return listNodeTexts(evaluateLayout(this.layouts.get(widgetName)!, entry?.props ?? {}));
  }

  /** Returns the texts of each Live Activity on the lock screen. */
  listActivities() {
    return [...this.activities].map(({ props }) =>
      listNodeTexts(evaluateLayout(this.layouts.get("Timer")!, props).banner),
    );
  }

  private storeTimeline(name: string, entries: TimelineEntry[]) {
    if (JSON.stringify(entries).includes(":null")) {
      throw new Error("Attempt to insert non-property list object");
    }
    this.timelines.set(name, entries);
  }

  private startActivity(props: object) {
    if (!this.areActivitiesEnabled) {
      throw new Error("Live Activities are not supported on this device");
    }
    this.activities.add({ props });
  }
}

export const widgetExtension = new WidgetExtension();
