import { type ReactNode, useEffect } from "react";

import { useOtherTabs } from "@/data/hooks/use-other-tabs";
import { HoverActionsContext } from "@/features/tasks/desktop-rows";
import type { TaskMenuRequest } from "@/features/tasks/task-menu-request";
import { installOfflineCache } from "@/platform/browser/app-updates";
import { type Browser, BrowserContext } from "@/platform/browser/browser-context";
import { setDocumentTitle } from "@/platform/browser/document-metadata";
import { hasAppleKeys, hasKeyboard, subscribeToShortcut } from "@/platform/browser/shortcuts";
import { installSpaceKey } from "@/platform/browser/space-key";
import { useServices } from "@/services/provider";

import { AppLinkBanner } from "./AppLinkBanner";
import { TaskHoverActions } from "./TaskHoverActions";
import { useDocumentMetadata } from "./use-document-metadata";
import { useUpdateNotice } from "./use-update-notice";

const BROWSER: Browser = { setDocumentTitle, subscribeToShortcut, hasKeyboard, hasAppleKeys };

/** Starts everything that only the web version needs, and provides `BrowserContext`. */
export function WebShell({ children }: { children: ReactNode }): ReactNode {
  const { serviceWorkerUrl } = useServices();
  useEffect(
    () => (serviceWorkerUrl ? installOfflineCache(serviceWorkerUrl) : undefined),
    [serviceWorkerUrl],
  );
  useEffect(() => installSpaceKey(), []);
  useOtherTabs();
  useUpdateNotice();
  useDocumentMetadata();

  return (
    <BrowserContext value={BROWSER}>
      <AppLinkBanner />
      <HoverActionsContext value={renderHoverActions}>{children}</HoverActionsContext>
    </BrowserContext>
  );
}

function renderHoverActions(request: TaskMenuRequest): ReactNode {
  return <TaskHoverActions request={request} />;
}
