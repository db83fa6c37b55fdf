import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { getContextMenuProps } from "@/components/primitives/context-menu";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useRejection, useTable } from "@/data/hooks/rows";
import { canPreview } from "@/domain/files/file-kind";
import { listVersions } from "@/domain/files/file-list";
import type { StoredFile } from "@/domain/tables/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { FileThumbnail } from "./FileThumbnail";
import { ImageViewer } from "./ImageViewer";
import { useCurrentVersion } from "./use-current-version";

type FileGalleryProps = {
  files: readonly StoredFile[];
  /** Returns the items after "File details" in the menu that a long press opens. */
  getMenuItems?: (fileId: string) => MenuItem[];
  /** Adds the version number to the name of a file that has several. */
  showVersions?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TILE_WIDTH = 104;

/** Thumbnails of `files`. An image opens in the viewer, and any other file in File detail. */
export function FileGallery({
  files,
  getMenuItems,
  showVersions,
  style,
}: FileGalleryProps): ReactElement {
  const translate = useTranslate();
  const fileVersions = useTable("fileVersions");
  const menu = useSheetValue<StoredFile>();
  const [viewedFileId, setViewedFileId] = useState<string | null>(null);
  const menuFile = menu.value;
  const images = files.flatMap((file) => {
    const [version] = listVersions(fileVersions, file.id);
    return version && canPreview(version) ? { file, version } : [];
  });

  function openDetails(fileId: string): void {
    setViewedFileId(null);
    router.navigate(`/file/${fileId}`);
  }

  function openFile(fileId: string): void {
    Keyboard.dismiss();
    if (images.some(({ file }) => file.id === fileId)) {
      setViewedFileId(fileId);
    } else {
      openDetails(fileId);
    }
  }

  return (
    <View style={[styles.gallery, style]}>
      {files.map((file) => (
        <FileTile
          key={file.id}
          file={file}
          showVersion={showVersions && file.currentVersion > 1}
          onPress={() => openFile(file.id)}
          onOpenMenu={() => menu.openSheet(file)}
        />
      ))}
      <ImageViewer
        images={images}
        fileId={viewedFileId}
        onChange={setViewedFileId}
        onOpenDetails={openDetails}
      />
      {menuFile && (
        <MenuSheet
          {...menu.sheetProps}
          title={menuFile.name}
          items={[
            {
              label: translate("files.details"),
              icon: "information-circle-outline",
              onPress: () => openDetails(menuFile.id),
            },
            ...(getMenuItems?.(menuFile.id) ?? []),
          ]}
        />
      )}
    </View>
  );
}

type FileTileProps = {
  file: StoredFile;
  showVersion?: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
};

function FileTile({ file, showVersion, onPress, onOpenMenu }: FileTileProps): ReactElement {
  const translate = useTranslate();
  const version = useCurrentVersion(file.id);
  const rejectedChange = useRejection("files", file.id);
  return (
    <Touchable
      {...getContextMenuProps(onOpenMenu)}
      onPress={onPress}
      onLongPress={onOpenMenu}
      style={styles.tile}
    >
      <FileThumbnail version={version} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {showVersion
          ? translate("comments.versionedName", { name: file.name, version: file.currentVersion })
          : file.name}
      </Text>
      {rejectedChange && <RejectionReason change={rejectedChange} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  tile: { width: TILE_WIDTH, gap: spacing.xs },
});
