/** Selected by the `count` parameter. */
export type PluralMessage = { zero?: string; one: string; other: string };

type MessageTree = { [key: string]: string | MessageTree };

/** Declares an area's messages. German and Spanish must have exactly the keys of English. */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  de: NoInfer<Messages>;
  es: NoInfer<Messages>;
}): Record<"en" | "de" | "es", Messages> {
  return messages;
}
