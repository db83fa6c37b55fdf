import type { ReactElement } from "react";

import { parseSharedContent } from "@/domain/incoming-task/incoming-task";
import type { LinkRequest } from "@/features/link-requests/link-request";
import { useServices } from "@/services/provider";

import { LinkScreen } from "./LinkScreen";

export function ShareLinkScreen(): ReactElement {
  const { readShare } = useServices();

  async function readRequest(): Promise<LinkRequest> {
    const { texts, files } = await readShare();
    // On Android, expo-sharing reports nothing for a single .txt file.
    if (texts.length + files.length === 0) {
      throw new Error("The share has neither texts nor files");
    }
    const task = parseSharedContent(
      texts,
      files.map(({ name }) => name),
    );
    return { sheet: "incomingTask", content: { source: "share", task, files } };
  }

  return <LinkScreen readRequest={readRequest} />;
}
