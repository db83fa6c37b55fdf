import { type ReactElement, useState } from "react";
import { ActivityIndicator, Image, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import type { FileVersion } from "@/domain/tables/rows";
import { usePreviewUri } from "@/features/files/use-preview-uri";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, spacing, useTheme } from "@/theme";

const PREVIEW_HEIGHT = 240;

type ImagePreviewProps = { version: FileVersion; fileName: string };

/** Renders nothing if this device cannot decode the image. */
export function ImagePreview({ version, fileName }: ImagePreviewProps): ReactElement | null {
  const translate = useTranslate();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const preview = usePreviewUri(version);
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
