import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";

export const STACK_SCENE_OPTIONS: NativeStackNavigationOptions = {};

/** A native navigator detaches the screens that are out of view by itself. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
