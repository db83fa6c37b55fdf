import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getStorageUsedBytes } from "@/domain/files/file-list";
import { StorageMeter } from "@/features/files/StorageMeter";
import { spacing } from "@/theme";

export function StorageUsage(): ReactElement {
  const { id: userId, storageLimitBytes } = useCurrentUser();
  const usedBytes = getStorageUsedBytes(useTable("files"), useTable("fileVersions"), userId);
  return (
    <View style={styles.container}>
      <StorageMeter usedBytes={usedBytes} limitBytes={storageLimitBytes} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
