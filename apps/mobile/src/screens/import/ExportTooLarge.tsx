import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { useCurrentUser } from "@/data/hooks/rows";
import { useFormatters, useTranslate } from "@/i18n";

export function ExportTooLarge({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const { tier, maxExportBytes } = useCurrentUser();
  const title = translate("imports.exportTooLarge.title");
  useAnnouncement(title);

  return (
    <EmptyState
      icon="cloud-outline"
      title={title}
      message={translate("imports.exportTooLarge.message", { limit: formatBytes(maxExportBytes) })}
      action={
        tier === "free"
          ? { label: translate("imports.limit.action"), onPress: () => router.navigate("/plan") }
          : { label: translate("imports.chooseAnotherFile"), onPress: onChooseFile }
      }
    />
  );
}
