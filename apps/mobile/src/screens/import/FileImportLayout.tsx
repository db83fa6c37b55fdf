import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";
import { sizes, spacing } from "@/theme";

import type { ImportResult } from "./use-file-import";

type FileImportLayoutProps = {
  file: LocalFile;
  format?: ImportResult["format"];
  footer?: ReactNode;
  children: ReactNode;
};

export function FileImportLayout({
  file,
  format,
  footer,
  children,
}: FileImportLayoutProps): ReactElement {
  const translate = useTranslate();
  const size = useFormatters().formatBytes(file.sizeBytes);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconCircle icon="document-text-outline" size={sizes.row} />
          <View style={styles.headerTexts}>
            <Text variant="headline" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="label" color="textSecondary">
              {format ? `${translate(`imports.formats.${format}`)} · ${size}` : size}
            </Text>
          </View>
        </View>
        {children}
      </ScreenScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  headerTexts: { flex: 1, gap: spacing.xxs },
});
