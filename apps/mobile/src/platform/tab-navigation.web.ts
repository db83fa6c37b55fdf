// The router derives the browser history from the size of a navigator's state: it adds an entry when
// `history ?? routes` grows, goes back when it shrinks, and replaces the entry when `key` changes.
// `router.dismissTo` would therefore remove the dismissed screens from the browser history.
import { useNavigationContainerRef } from "expo-router";
import {
  CommonActions,
  type NavigationState,
  type ParamListBase,
  type TabNavigationState,
  TabRouter,
} from "expo-router/react-navigation";

import { createId } from "./ids";
import type { TabHref } from "./tab-navigation";

/** A browser's Back button returns through the visited tabs. */
export const TAB_BACK_BEHAVIOR = "fullHistory";

/** The returned function adds one history entry, so that Back reopens the dismissed screens. */
export function useDismissToTab(): (href: TabHref) => void {
  const navigation = useNavigationContainerRef();

  function resetStack(stack: NavigationState, changes: Partial<NavigationState>): void {
    navigation.dispatch({ ...CommonActions.reset({ ...stack, ...changes }), target: stack.key });
  }

  /** A stack does not maintain `history`, so the field must not outlive its state change. */
  function clearStackHistoryAfterReset(): void {
    const unsubscribe = navigation.addListener("state", () =>
      setTimeout(() => {
        const stack = findTabStack(navigation.getRootState());
        if (stack?.history) {
          unsubscribe();
          resetStack(stack, { key: createId(), history: undefined });
        }
      }),
    );
  }

  return function dismissToTab(href) {
    const stack = findTabStack(navigation.getRootState());
    const tabsRoute = stack?.routes[0];
    if (!stack || tabsRoute?.state?.stale !== false) {
      return;
    }
    // A form with unsaved input delays the reset until the user has chosen Discard.
    clearStackHistoryAfterReset();
    resetStack(stack, {
      index: 0,
      routes: [{ ...tabsRoute, state: selectTab(tabsRoute.state, href) }],
      history: [...stack.routes.map(({ key }) => key), tabsRoute.key],
    });
  };
}

/** Returns the state of the stack whose first route contains the tabs. */
function findTabStack(state: NavigationState): NavigationState | undefined {
  if (state.routes[0]?.name === "(tabs)") {
    return state;
  }
  const childState = state.routes[state.index]?.state;
  return childState?.stale === false ? findTabStack(childState) : undefined;
}

function selectTab(tabs: NavigationState, href: TabHref): NavigationState {
  const routeName = href === "/" ? "index" : href.slice(1);
  const route = tabs.routes.find(({ name }) => name === routeName);
  const tabRouter = TabRouter({ backBehavior: TAB_BACK_BEHAVIOR });
  return route
    ? tabRouter.getStateForRouteFocus(tabs as TabNavigationState<ParamListBase>, route.key)
    : tabs;
}
