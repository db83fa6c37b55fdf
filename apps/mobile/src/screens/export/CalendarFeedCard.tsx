import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Badge } from "@/components/primitives/Badge";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { FeedLink } from "./FeedLink";
import { useCalendarFeed } from "./use-calendar-feed";

export function CalendarFeedCard(): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const dialog = useDialog();
  const { urlQuery, toggleMutation } = useCalendarFeed();
  const error = toggleMutation.error ?? urlQuery.error;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("transfer.feed.revokeTitle"),
      message: translate("transfer.feed.revokeMessage"),
      confirmLabel: translate("transfer.feed.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      toggleMutation.mutate(false);
    }
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {translate("transfer.feed.heading")}
        </Text>
        {urlQuery.isSuccess && (
          <Badge
            label={translate(urlQuery.data ? "transfer.feed.on" : "transfer.feed.off")}
            color={urlQuery.data ? "primary" : "textSecondary"}
          />
        )}
      </View>
      <Text color="textSecondary">{translate("transfer.feed.description")}</Text>
      {urlQuery.isPending && (
        <Button isLoading variant="tinted" label={translate("common.loading")} />
      )}
      {urlQuery.data && <FeedLink url={urlQuery.data} />}
      {error && <ErrorMessage message={describeError(error)} />}
      {urlQuery.isLoadingError && (
        <Button
          variant="tinted"
          label={translate("common.retry")}
          onPress={() => void urlQuery.refetch()}
        />
      )}
      {urlQuery.data === null && (
        <Button
          variant="tinted"
          icon="link-outline"
          label={translate("transfer.feed.create")}
          isLoading={toggleMutation.isPending}
          onPress={() => toggleMutation.mutate(true)}
        />
      )}
      {urlQuery.data && (
        <Button
          variant="destructive"
          size="small"
          label={translate("transfer.feed.revoke")}
          isLoading={toggleMutation.isPending}
          onPress={() => void confirmRevocation()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
