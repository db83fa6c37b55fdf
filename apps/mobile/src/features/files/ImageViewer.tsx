import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ZoomArea } from "@/components/drag/ZoomArea";
import { ModalLayer } from "@/components/overlays/ModalLayer";
import { Portal } from "@/components/overlays/Portal";
import { Text } from "@/components/primitives/Text";
import type { FileVersion, StoredFile } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing, viewerColors } from "@/theme";

import { usePreviewUri } from "./use-preview-uri";

type StoredImage = { file: StoredFile; version: FileVersion };

type ImageViewerProps = {
  images: StoredImage[];
  /** The file of the displayed image; null while the viewer is closed. */
  fileId: string | null;
  onChange: (fileId: string | null) => void;
  onOpenDetails: (fileId: string) => void;
};

/** Shows one of `images` on the whole screen. */
export function ImageViewer({
  images,
  fileId,
  onChange,
  onOpenDetails,
}: ImageViewerProps): ReactElement | null {
  const translate = useTranslate();
  const index = images.findIndex(({ file }) => file.id === fileId);
  const image = images[index];
  if (!image) {
    return null;
  }

  const color = viewerColors.text;
  const closeViewer = (): void => onChange(null);
  const showNeighbor = (offset: number): void =>
    onChange(images[index + offset]?.file.id ?? fileId);

  return (
    <Portal>
      <ModalLayer isOpen label={image.file.name} onClose={closeViewer}>
        <StatusBar style="light" />
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.viewer]}>
          <View style={styles.bar}>
            <IconButton
              icon="close"
              color={color}
              label={translate("common.close")}
              onPress={closeViewer}
            />
            <Text
              variant="headline"
              align="center"
              color={color}
              numberOfLines={1}
              style={styles.fill}
            >
              {image.file.name}
            </Text>
            <IconButton
              icon="information-circle-outline"
              color={color}
              label={translate("files.details")}
              onPress={() => onOpenDetails(image.file.id)}
            />
          </View>
          <ZoomArea key={image.version.id} onSwipe={showNeighbor} onSwipeDown={closeViewer}>
            <FullImage {...image} />
          </ZoomArea>
          {images.length > 1 && (
            <View style={styles.bar}>
              <IconButton
                icon="chevron-back"
                color={color}
                label={translate("files.previousImage")}
                disabled={index === 0}
                onPress={() => showNeighbor(-1)}
              />
              <Text color={color} isTabular>
                {translate("files.imagePosition", { position: index + 1, total: images.length })}
              </Text>
              <IconButton
                icon="chevron-forward"
                color={color}
                label={translate("files.nextImage")}
                disabled={index === images.length - 1}
                onPress={() => showNeighbor(1)}
              />
            </View>
          )}
        </SafeAreaView>
      </ModalLayer>
    </Portal>
  );
}

function FullImage({ file, version }: StoredImage): ReactElement {
  const translate = useTranslate();
  const preview = usePreviewUri(version);
  const [isUndecodable, setIsUndecodable] = useState(false);

  if (preview.isPending) {
    const label = translate("common.loading");
    return <ActivityIndicator aria-label={label} color={viewerColors.text} style={styles.fill} />;
  }
  if (preview.isError || isUndecodable) {
    return (
      <View style={styles.failure}>
        <Text color={viewerColors.text}>{translate("files.previewFailed")}</Text>
        {preview.isError && (
          <Button
            variant="tinted"
            label={translate("common.retry")}
            onPress={() => preview.refetch()}
          />
        )}
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={translate("files.preview", { name: file.name })}
      source={{ uri: preview.data }}
      contentFit="contain"
      cachePolicy="none"
      onError={() => setIsUndecodable(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: viewerColors.background },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.sm,
  },
  fill: { flex: 1 },
  // The image is decoded at its layout size, which is doubled to keep detail for zooming. At full
  // resolution, a 50-megapixel photo exceeds the 100 MB that Android can draw, and crashes the app.
  image: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
    // A browser would start its own drag of the image.
    pointerEvents: "none",
  },
  failure: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
});
