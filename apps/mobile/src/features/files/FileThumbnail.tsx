import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { canPreview } from "@/domain/files/file-kind";
import type { FileVersion } from "@/domain/tables/rows";
import { createThemedStyles, motion, radius } from "@/theme";

import { FileIcon } from "./FileIcon";
import { usePreviewUri } from "./use-preview-uri";

/** A tile as wide as its parent, with the image of `version` or else the icon of its type. */
export function FileThumbnail({ version }: { version: FileVersion | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {version && canPreview(version) ? (
        <ImageThumbnail key={version.id} version={version} />
      ) : (
        <FileIcon mimeType={version?.mimeType} />
      )}
    </View>
  );
}

function ImageThumbnail({ version }: { version: FileVersion }): ReactElement {
  const { data: uri } = usePreviewUri(version);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (!uri || isUndecodable) {
    return <FileIcon mimeType={version.mimeType} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      // A disk cache would keep a copy after sign-out.
      cachePolicy="memory"
      transition={motion.exitMs}
      onError={() => setIsUndecodable(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    aspectRatio: 3 / 2,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
}));
