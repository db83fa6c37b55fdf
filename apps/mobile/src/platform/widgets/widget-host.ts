import type { WidgetHost } from "./types";

/** A browser has no widgets. Android and iOS each have their own module. */
export function createWidgetHost(): WidgetHost | undefined {
  return undefined;
}
