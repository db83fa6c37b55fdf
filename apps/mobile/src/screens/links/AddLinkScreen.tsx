import { useRoute } from "expo-router";
import type { ReactElement } from "react";

import type { LinkRequest } from "@/features/link-requests/link-request";

import { LinkScreen } from "./LinkScreen";

type AddParams = Partial<Record<"title" | "notes" | "url", string | string[]>>;

/** Handles `/add`, with its optional parameters `title`, `notes` and `url`. */
export function AddLinkScreen(): ReactElement {
  // `useLocalSearchParams` would decode the values a second time, which breaks a `url`.
  const { title = "", notes = "", url = "" }: AddParams = useRoute().params ?? {};

  async function readRequest(): Promise<LinkRequest> {
    if (!title && !notes && !url) {
      return { sheet: "quickAdd" };
    }
    // A repeated parameter arrives as an array.
    const task = { title: String(title), note: String(notes), link: String(url) };
    return { sheet: "incomingTask", content: { source: "link", task, files: [] } };
  }

  return <LinkScreen readRequest={readRequest} />;
}
