import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useDialog } from "@/components/ui/use-dialog";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { FeedLink } from "./FeedLink";
import { useCalendarFeed } from "./use-calendar-feed";

export function CalendarFeedCard(): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const dialog = useDialog();
  const { url, toggle } = useCalendarFeed();
  const error = toggle.error ?? url.error;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("transfer.feed.revokeTitle"),
      message: translate("transfer.feed.revokeMessage"),
      confirmLabel: translate("transfer.feed.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      toggle.mutate(false);
    }
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {translate("transfer.feed.heading")}
        </Text>
        {url.isSuccess && (
          <Badge
            label={translate(url.data ? "transfer.feed.on" : "transfer.feed.off")}
            color={url.data ? "primary" : "textSecondary"}
          />
        )}
      </View>
      <Text color="textSecondary">{translate("transfer.feed.description")}</Text>
      {url.isPending && <Skeleton rowCount={1} />}
      {url.data && <FeedLink url={url.data} />}
      {error && <ErrorMessage message={describeError(error)} />}
      {url.isLoadingError && (
        <Button
          variant="tinted"
          label={translate("common.retry")}
          onPress={() => void url.refetch()}
        />
      )}
      {url.data === null && (
        <Button
          variant="tinted"
          icon="link-outline"
          label={translate("transfer.feed.create")}
          isLoading={toggle.isPending}
          onPress={() => toggle.mutate(true)}
        />
      )}
      {url.data && (
        <Button
          variant="destructive"
          size="small"
          label={translate("transfer.feed.revoke")}
          isLoading={toggle.isPending}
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
