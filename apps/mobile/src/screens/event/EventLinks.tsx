import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useOpenUrl } from "@/components/links/use-open-url";
import type { EventDraft } from "@/domain/events/draft";
import { findLinks } from "@/lib/links";

const WEB_SCHEME_PATTERN = /^https?:\/\//;
const MAX_LINK_COUNT = 5;

/** The URLs in the location and the notes, which a text input cannot open. */
export function EventLinks({ control }: { control: Control<EventDraft> }): ReactElement {
  const openUrl = useOpenUrl();
  const texts = useWatch({ control, name: ["location", "notes"] });
  const urls = uniq(texts.flatMap(findLinks).map((link) => link.href))
    .filter((url) => WEB_SCHEME_PATTERN.test(url))
    .slice(0, MAX_LINK_COUNT);
  return (
    <ChipRow isWrapping>
      {urls.map((url) => (
        <Chip
          key={url}
          icon="open-outline"
          label={url.replace(WEB_SCHEME_PATTERN, "")}
          onPress={() => openUrl(url)}
        />
      ))}
    </ChipRow>
  );
}
