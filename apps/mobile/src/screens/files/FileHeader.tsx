import { sumBy } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { canPreview } from "@/domain/files/file-kind";
import type { FileVersion, StoredFile } from "@/domain/tables/rows";
import { FileIcon } from "@/features/files/FileIcon";
import { FileSourceSheet } from "@/features/files/FileSourceSheet";
import { useUploadActions } from "@/features/files/use-upload-actions";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { ImagePreview } from "./ImagePreview";

type FileHeaderProps = {
  file: StoredFile;
  /** Starts with the current version. */
  versions: FileVersion[];
  isOwner: boolean;
  onOpen: (version: FileVersion) => void;
  /** Shown under the buttons. */
  children: ReactNode;
};

const ICON_SIZE = 56;

export function FileHeader({
  file,
  versions,
  isOwner,
  onOpen,
  children,
}: FileHeaderProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const { uploadVersion } = useUploadActions();
  const [isPicking, setIsPicking] = useState(false);
  const [currentVersion] = versions;
  const size = formatBytes(sumBy(versions, (version) => version.sizeBytes));

  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <FileIcon mimeType={currentVersion?.mimeType} size={ICON_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" numberOfLines={4}>
            {file.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {!isOwner && `${translate("files.sharedWithYou")} · `}
            {translate("files.versionSummary", { count: versions.length, size })}
          </Text>
        </View>
      </View>
      {currentVersion && canPreview(currentVersion) && (
        <ImagePreview key={currentVersion.id} version={currentVersion} fileName={file.name} />
      )}
      <View style={styles.buttons}>
        {currentVersion && (
          <Button
            icon="open-outline"
            label={translate("files.open")}
            onPress={() => onOpen(currentVersion)}
            style={styles.openButton}
          />
        )}
        {isOwner && (
          <Button
            variant="tinted"
            icon="cloud-upload-outline"
            label={translate("files.newVersion")}
            onPress={() => setIsPicking(true)}
            style={styles.versionButton}
          />
        )}
      </View>
      {children}
      <FileSourceSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={translate("files.newVersion")}
        maxCount={1}
        onSelect={(pickedFile) => uploadVersion(pickedFile, file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  openButton: { flexGrow: 4 },
  versionButton: { flexGrow: 1 },
});
