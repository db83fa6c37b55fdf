import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import { Badge } from "@/components/primitives/Badge";
import { Text } from "@/components/primitives/Text";
import { TintedCircle } from "@/components/primitives/TintedCircle";
import { useAccount } from "@/data/account/account-context";
import { useToday } from "@/data/hooks/clock";
import { getVersionName } from "@/domain/files/names";
import type { FileVersion, StoredFile } from "@/domain/tables/rows";
import { useFormatters, useTranslate } from "@/i18n";
import { MAX_COMPACT_FONT_SCALE, sizes } from "@/theme";

import { useDeleteVersion } from "./use-delete-version";

type VersionListItemProps = {
  file: StoredFile;
  version: FileVersion;
  isOwner: boolean;
  /** Whether the version opens without a connection. */
  isStored: boolean;
  onDownload: () => void;
};

export function VersionListItem({
  file,
  version,
  isOwner,
  isStored,
  onDownload,
}: VersionListItemProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes, formatRelativeDateTime } = useFormatters();
  const today = useToday();
  const deleteVersion = useDeleteVersion();
  const { downloads } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const parameters = { version: version.version };
  const title = translate("files.version.title", parameters);
  const uploadTime = formatRelativeDateTime(Date.parse(version.uploadedAt), today);
  const isCurrent = version.version === file.currentVersion;
  const name = getVersionName(file, version);
  const color = isCurrent ? "primary" : "textSecondary";
  const subtitleLines = [
    name !== file.name && name,
    `${uploadTime} · ${formatBytes(version.sizeBytes)}`,
    isStored && translate("files.version.stored"),
  ];
  const canDelete = isOwner && !isCurrent;

  return (
    <>
      <ListRow
        leading={
          <TintedCircle color={color} size={sizes.avatar}>
            <Text
              variant="label"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {translate("files.version.short", parameters)}
            </Text>
          </TintedCircle>
        }
        title={title}
        subtitle={compact(subtitleLines).join("\n")}
        accessory={isCurrent && <Badge label={translate("files.version.current")} />}
        trailing={
          <IconButton
            icon="download-outline"
            color="primary"
            size={sizes.icon}
            label={translate("files.version.download", parameters)}
            onPress={onDownload}
          />
        }
        onPress={canDelete || isStored ? () => setIsMenuOpen(true) : undefined}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        items={compact<MenuItem | false>([
          { label: translate("files.download"), icon: "download-outline", onPress: onDownload },
          isStored && {
            label: translate("files.version.removeStored"),
            icon: "remove-circle-outline",
            onPress: () => downloads.removeVersion(version.id),
          },
          canDelete && {
            label: translate("files.version.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deleteVersion(version),
          },
        ])}
      />
    </>
  );
}
