import { getMessageType } from "@/domain/messages";
import type { Message } from "@/domain/rows";
import type { Translate } from "@/i18n";

type HeadlinePart = { text: string; isName: boolean };

/** Returns the sentence for `message`, split around the names of its actor and its subject. */
export function listHeadlineParts(message: Message, translate: Translate): HeadlinePart[] {
  const namesByPlaceholder = new Map([
    ["%{actor}", message.actorName || translate("tasks.metadata.formerTeammate")],
    ["%{subject}", message.subject],
  ]);
  // Without parameters, the translation keeps its placeholders.
  return translate(`messages.headlines.${getMessageType(message)}`)
    .split(/(%\{\w+\})/)
    .filter((part) => part !== "")
    .map((part) => ({
      text: namesByPlaceholder.get(part) ?? part,
      isName: namesByPlaceholder.has(part),
    }));
}

export function getHeadline(message: Message, translate: Translate): string {
  return listHeadlineParts(message, translate)
    .map((part) => part.text)
    .join("");
}
