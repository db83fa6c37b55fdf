import { AppRegistry } from "react-native";

type WidgetNode = { props: Record<string, unknown>; children: WidgetNode[] };

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

/** A home screen with one of each widget, behind react-native-android-widget's native module. */
class AndroidLauncher {
  private readonly treesByName = new Map<string, WidgetNode>();

  readonly nativeModule = {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: ({ light }: { light: WidgetNode }, widgetName: string) =>
      this.treesByName.set(widgetName, light),
  };

  resetState() {
    this.treesByName.clear();
    jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  }

  listTexts(widgetName: string) {
    return listNodes(this.treesByName.get(widgetName)!).flatMap(({ props }) => props.text || []);
  }

  /** Returns the event of a press on the view with the accessible name `label`. */
  getClickEvent(widgetName: string, label: string) {
    const nodes = listNodes(this.treesByName.get(widgetName)!);
    const { clickAction, clickActionData } = nodes.find(
      ({ props }) => props.accessibilityLabel === label,
    )!.props;
    return {
      widgetAction: "WIDGET_CLICK",
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    };
  }

  /** Runs the headless task, as Android does for each event except `OPEN_URI`. */
  sendEvent(event: { widgetAction: string }) {
    const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
    return getTask()(event);
  }
}

export const androidLauncher = new AndroidLauncher();
