import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import type { RejectedChange } from "@/data/queue/pending-change";
import { spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import { useRejectionActions } from "./use-rejection-actions";

export function RetryButton({ change }: { change: RejectedChange }): ReactElement {
  const getRejectionActions = useRejectionActions();
  const isNarrowWindow = useIsNarrowWindow();
  const action = getRejectionActions(change).retry;
  return isNarrowWindow ? (
    <View style={styles.icon}>
      <IconButton icon="refresh-outline" color="primary" {...action} />
    </View>
  ) : (
    <Button variant="plain" size="small" style={styles.button} {...action} />
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: "center" },
  button: { paddingRight: spacing.screen },
});
