import { create } from "zustand";

import type { IncomingTask } from "@/domain/incoming-task/incoming-task";
import type { LocalFile } from "@/platform/files/types";

export type IncomingContent = { source: "share" | "link"; task: IncomingTask; files: LocalFile[] };

/** The sheet that a link asks for. Only the user's action in that sheet changes data. */
export type LinkRequest =
  { sheet: "quickAdd" } | { sheet: "timer" } | { sheet: "incomingTask"; content: IncomingContent };

/** A request waits here through Sign in and the first sync. `requestCount` identifies it. */
export const useLinkRequest = create<{ request: LinkRequest | null; requestCount: number }>(() => ({
  request: null,
  requestCount: 0,
}));

export function openLinkRequest(request: LinkRequest): void {
  useLinkRequest.setState(({ requestCount }) => ({ request, requestCount: requestCount + 1 }));
}

export function closeLinkRequest(): void {
  useLinkRequest.setState({ request: null });
}
