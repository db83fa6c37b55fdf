import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UsageMeter } from "@/components/ui/UsageMeter";
import { useCurrentUser, useTable } from "@/data/store/hooks";
import { getStorageUsedBytes } from "@/domain/files/file-list";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

export function StorageMeter(): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const { id: userId, storageLimitBytes } = useCurrentUser();
  const usedBytes = getStorageUsedBytes(useTable("files"), useTable("fileVersions"), userId);
  return (
    <View style={styles.container}>
      <UsageMeter
        label={translate("plan.fileStorage")}
        value={translate("plan.usedOfLimit", {
          used: formatBytes(usedBytes),
          limit: formatBytes(storageLimitBytes),
        })}
        usedFraction={usedBytes / storageLimitBytes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
