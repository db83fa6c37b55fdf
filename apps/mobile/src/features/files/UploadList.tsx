import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PendingUpload } from "@/data/uploads/pending-upload";
import { spacing } from "@/theme";

import { UploadCard } from "./UploadCard";

export function UploadList({ uploads }: { uploads: PendingUpload[] }): ReactElement | null {
  if (uploads.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
