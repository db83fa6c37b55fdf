import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ErrorView } from "@/components/feedback/ErrorView";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Skeleton } from "@/components/feedback/Skeleton";
import { Text } from "@/components/primitives/Text";
import { useSyncControls, useSyncStatus } from "@/data/hooks/sync";
import { useSignOut } from "@/features/account/use-sign-out";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

/** Replaces every signed-in screen until the first pull ends, so that no list is partial. */
export function FirstSyncScreen(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const failure = useSyncStatus("failure");
  const isSyncing = useSyncStatus("isSyncing");
  const pullProgress = useSyncStatus("pullProgress");
  const { syncNow } = useSyncControls();
  const signOut = useSignOut();

  return (
    <SafeAreaView style={styles.screen}>
      {isSyncing || failure === null ? (
        <View style={styles.column}>
          <View style={styles.header}>
            <Text role="heading" variant="title">
              {translate("shell.firstSync")}
            </Text>
            <ProgressBar progress={pullProgress} label={translate("shell.firstSync")} />
          </View>
          <Skeleton />
        </View>
      ) : (
        <ErrorView
          title={translate(
            failure === "unreachable" ? "shell.cannotConnect" : `sync.failures.${failure}.title`,
          )}
          message={translate(
            failure === "unreachable" ? "shell.firstSyncFailed" : "shell.firstSyncRetrying",
          )}
          secondaryAction={{ label: translate("auth.signOut.action"), onPress: signOut }}
          onRetry={syncNow}
        />
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  header: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.xxl },
}));
