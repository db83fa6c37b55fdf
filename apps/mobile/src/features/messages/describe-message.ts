import { getMessageType } from "@/domain/messages/messages";
import type { Message } from "@/domain/tables/rows";
import type { Translate } from "@/i18n";

type HeadlinePart = { text: string; isName: boolean };

/** The subject is truncated instead of the sentence, whose verb comes last in German. */
const MAX_SUBJECT_LENGTH = 60;

function truncateSubject(subject: string): string {
  const characters = [...subject];
  return characters.length > MAX_SUBJECT_LENGTH
    ? `${characters.slice(0, MAX_SUBJECT_LENGTH).join("").trimEnd()}…`
    : subject;
}

/** Returns the sentence for `message`, split around the names of its actor and its subject. */
export function listHeadlineParts(message: Message, translate: Translate): HeadlinePart[] {
  const namesByPlaceholder = new Map([
    ["%{actor}", message.actorName || translate("tasks.metadata.formerTeammate")],
    ["%{subject}", truncateSubject(message.subject)],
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
