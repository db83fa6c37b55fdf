import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, Image, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { useAccount } from "@/data/account/account-context";
import type { FileVersion } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, spacing, useTheme } from "@/theme";

/** SVG is excluded: opened from its object URL, it could run scripts in the web app's origin. */
const PREVIEW_MIME_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|avif|heic|heif|bmp)$/;
/** A preview downloads automatically, possibly over a metered connection. */
const MAX_PREVIEW_BYTES = 15 * 1024 ** 2;
const PREVIEW_HEIGHT = 240;

export function canPreview({ mimeType, sizeBytes }: FileVersion): boolean {
  return PREVIEW_MIME_TYPE_PATTERN.test(mimeType) && sizeBytes <= MAX_PREVIEW_BYTES;
}

type ImagePreviewProps = { version: FileVersion; fileName: string };

/** Renders nothing if this device cannot decode the image. */
export function ImagePreview({ version, fileName }: ImagePreviewProps): ReactElement | null {
  const translate = useTranslate();
  const { colors } = useTheme();
  const styles = useStyles();
  const { downloads } = useAccount();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const preview = useQuery({
    queryKey: ["preview", version.id],
    queryFn: () => downloads.getVersionUri(version),
    // The URI does not outlive the stored file, and must stay out of the persisted cache.
    gcTime: 0,
  });
  if (isUndecodable) {
    return null;
  }

  return (
    <View style={styles.frame}>
      {preview.isPending && (
        <ActivityIndicator aria-label={translate("common.loading")} color={colors.primary} />
      )}
      {preview.isError && (
        <>
          <Text color="textSecondary" align="center">
            {translate("files.previewFailed")}
          </Text>
          <Button
            variant="plain"
            size="small"
            label={translate("common.retry")}
            onPress={() => preview.refetch()}
          />
        </>
      )}
      {preview.isSuccess && (
        <Image
          accessible
          aria-label={translate("files.preview", { name: fileName })}
          source={{ uri: preview.data }}
          resizeMode="contain"
          onError={() => setIsUndecodable(true)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: PREVIEW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.controlBackground,
  },
  image: { width: "100%", height: "100%" },
}));
