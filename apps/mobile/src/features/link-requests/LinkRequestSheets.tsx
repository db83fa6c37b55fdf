import { usePathname, useSegments } from "expo-router";
import { type ReactElement, useState } from "react";

import { useTimerActions } from "@/features/diary/use-timer-actions";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";

import { IncomingTaskSheet } from "./IncomingTaskSheet";
import { closeLinkRequest, useLinkRequest } from "./link-request";

/** Shows the sheet that a link, a widget, a shortcut or a share has asked for. */
export function LinkRequestSheets(): ReactElement | null {
  const requestCount = useLinkRequest((state) => state.requestCount);
  return requestCount > 0 ? <RequestedSheet key={requestCount} /> : null;
}

/** Whether Plan is displayed, unless it is the screen over which the request arrived. */
function useHasOpenedPlan(): boolean {
  const isOnPlan = usePathname() === "/plan";
  // False while the link's own route is displayed.
  const isAccountRoute = useSegments()[0] === "(app)";
  const [hasShownOtherScreen, setHasShownOtherScreen] = useState(false);
  if (isAccountRoute && !isOnPlan && !hasShownOtherScreen) {
    setHasShownOtherScreen(true);
  }
  return isOnPlan && hasShownOtherScreen;
}

function RequestedSheet(): ReactElement | null {
  const translate = useTranslate();
  const { startTimer } = useTimerActions();
  const openRequest = useLinkRequest((state) => state.request);
  // It stays set, so that the sheet can animate out.
  const [request] = useState(openRequest);
  // The limit prompt leads to Plan, which the sheet must not cover. It returns afterwards.
  const hasOpenedPlan = useHasOpenedPlan();
  const sheetProps = { isOpen: openRequest !== null && !hasOpenedPlan, onClose: closeLinkRequest };

  switch (request?.sheet) {
    case "quickAdd":
      return <QuickAddSheet {...sheetProps} />;
    case "incomingTask":
      return <IncomingTaskSheet {...sheetProps} content={request.content} />;
    case "timer":
      return (
        <TaskPickerSheet
          {...sheetProps}
          title={translate("diary.timer.chooseTask")}
          noneLabel={translate("diary.noTask")}
          onSelect={startTimer}
        />
      );
    default:
      return null;
  }
}
