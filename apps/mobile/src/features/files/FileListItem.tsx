import { compact } from "es-toolkit";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/lists/ListRow";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useRejection } from "@/data/hooks/rows";
import type { StoredFile } from "@/domain/tables/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { useFormatters, useTranslate } from "@/i18n";
import { getDateInZone } from "@/lib/time";

import { FileIcon } from "./FileIcon";
import { useCurrentVersion } from "./use-current-version";

type FileListItemProps = Pick<ListRowProps, "trailing"> & {
  file: StoredFile;
  /** Replaces opening File detail. */
  onSelect?: (fileId: string) => void;
};

export const FileListItem = memo(function FileListItem({
  file,
  trailing,
  onSelect,
}: FileListItemProps): ReactElement {
  const version = useCurrentVersion(file.id);
  const summary = useFileSummary(file);
  const rejectedChange = useRejection("files", file.id);
  return (
    <ListRow
      leading={<FileIcon mimeType={version?.mimeType} />}
      title={file.name}
      subtitle={rejectedChange ? <RejectionReason change={rejectedChange} /> : summary}
      trailing={trailing}
      hasChevron={!onSelect && !trailing}
      onPress={() => (onSelect ? onSelect(file.id) : router.navigate(`/file/${file.id}`))}
    />
  );
});

function useFileSummary(file: StoredFile): string {
  const translate = useTranslate();
  const { formatBytes, formatRelativeDate } = useFormatters();
  const today = useToday();
  const user = useCurrentUser();
  const version = useCurrentVersion(file.id);
  if (!version) {
    return "";
  }
  return compact([
    file.ownerId !== user.id && translate("files.sharedWithYou"),
    version.version > 1 && translate("files.version.title", { version: version.version }),
    formatBytes(version.sizeBytes),
    formatRelativeDate(getDateInZone(Date.parse(version.uploadedAt), user.timeZone), today),
  ]).join(" · ");
}
