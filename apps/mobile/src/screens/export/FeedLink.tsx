import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { useOpenUrl } from "@/components/links/use-open-url";
import { Text } from "@/components/primitives/Text";
import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";
import { canShareMessage, shareMessage } from "@/platform/share-message";
import { createThemedStyles, radius, spacing } from "@/theme";

/** The feed's URL, with the actions that add it to a calendar app. */
export function FeedLink({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { showToast } = useToast();
  const openUrl = useOpenUrl();

  async function copyUrl(): Promise<void> {
    const isCopied = await setStringAsync(url);
    showToast({ message: translate(isCopied ? "transfer.feed.copied" : "errors.unknown") });
  }

  function shareUrl(): void {
    shareMessage(url).catch(() => showToast({ message: translate("errors.unknown") }));
  }

  function openCalendarApp(): void {
    void openUrl(url.replace(/^https?:/, "webcal:"), translate("transfer.feed.noCalendarApp"));
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="label" numberOfLines={1} selectable style={styles.url}>
          {url}
        </Text>
        <IconButton
          icon="copy-outline"
          color="primary"
          label={translate("transfer.feed.copy")}
          onPress={() => void copyUrl()}
        />
        {canShareMessage() && (
          <IconButton
            icon="share-outline"
            color="primary"
            label={translate("transfer.feed.share")}
            onPress={shareUrl}
          />
        )}
      </View>
      <Text variant="label" color="textSecondary">
        {translate("transfer.feed.hint")}
      </Text>
      <Button
        variant="tinted"
        size="small"
        icon="calendar-outline"
        label={translate("transfer.feed.subscribe")}
        onPress={openCalendarApp}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  url: { flex: 1 },
}));
