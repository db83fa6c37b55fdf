import { type ReactElement, useEffect, useEffectEvent } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { Text } from "@/components/primitives/Text";
import type { EventDraft } from "@/domain/events/draft";
import { useTranslate } from "@/i18n";
import { getSpanText } from "@/lib/text-span";

import type { EventTitle } from "./use-event-title";

type EventTitleChipsProps = { control: Control<EventDraft>; eventTitle: EventTitle };

/** Applies the phrases of the title to the form as they are typed, and shows each as a chip. */
export function EventTitleChips({
  control,
  eventTitle,
}: EventTitleChipsProps): ReactElement | null {
  const translate = useTranslate();
  const typedTitle = useWatch({ control, name: "title" });
  const { title, matches } = eventTitle.parseEventTitle(typedTitle);
  const phrases = matches.map((match) => getSpanText(typedTitle, match));

  const serializedPhrases = JSON.stringify(phrases);
  const applyPhrases = useEffectEvent(eventTitle.applyPhrases);
  // The title counts too: "at 7" moves to the evening once "dinner" follows it.
  useEffect(() => applyPhrases(), [typedTitle, serializedPhrases]);

  if (phrases.length === 0) {
    return null;
  }
  return (
    <ChipRow isWrapping>
      {phrases.map((phrase, index) => (
        <Chip
          key={index}
          label={phrase}
          isSelected
          isMultiline
          onRemove={() => eventTitle.dismissPhrase(phrase)}
        />
      ))}
      {title !== "" && (
        <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.savedTitle}>
          {translate("quickAdd.savedTitle", { title })}
        </Text>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ savedTitle: { width: "100%" } });
