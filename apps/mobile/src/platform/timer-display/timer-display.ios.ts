import { attempt, isEqual } from "es-toolkit";
import { createLiveActivity } from "expo-widgets";

import { getAppUrl } from "@/platform/app-url";
import { darkColors } from "@/theme/colors";

import { TimerActivityLayout } from "./ios-layout";
import type { RunningTimer, TimerDisplay } from "./types";

/** Shows the timer as a Live Activity. */
export function createTimerDisplay(): TimerDisplay {
  const factory = createLiveActivity("Timer", TimerActivityLayout);
  /** Undefined until the first call, when an earlier process may have left an activity. */
  let shownTimer: RunningTimer | null | undefined;

  return {
    showTimer: async (timer) => {
      // This also keeps an activity that the user has dismissed from returning.
      if (isEqual(timer, shownTimer)) {
        return;
      }
      shownTimer = timer;
      const [activity] = factory.getInstances();
      if (!timer) {
        return activity?.end("immediate");
      }

      // The Dynamic Island is always black.
      const props = { ...timer, colors: darkColors };
      if (activity) {
        return activity.update(props);
      }
      // iOS refuses while the app is in the background, or if Live Activities are turned off.
      const [error] = attempt(() => factory.start(props, getAppUrl("/diary")));
      shownTimer = error ? null : timer;
    },
  };
}
