import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { Omissions } from "./omissions";

const MAX_LISTED_NAMES = 5;

export function OmissionsNotice({ omissions }: { omissions: Omissions }): ReactElement {
  const translate = useTranslate();
  const { missingFiles, pendingUploadNames, unsavedChangeCount } = omissions;

  return (
    <>
      {missingFiles === null && (
        <NoticeCard
          icon="help-circle-outline"
          title={translate("transfer.export.unchecked.title")}
          message={translate("transfer.export.unchecked.message")}
        />
      )}
      {missingFiles !== null && missingFiles.length > 0 && (
        <NoticeCard
          icon="alert-circle-outline"
          title={translate("transfer.export.missing.title", { count: missingFiles.length })}
          message={translate("transfer.export.missing.message")}
        >
          <FileNames
            names={missingFiles.map(({ name, version }) =>
              translate("transfer.export.fileVersion", { name, version }),
            )}
          />
        </NoticeCard>
      )}
      {pendingUploadNames.length > 0 && (
        <NoticeCard
          icon="cloud-upload-outline"
          title={translate("transfer.export.pendingUploads", { count: pendingUploadNames.length })}
          message={translate("transfer.export.onlyOnDevice")}
        >
          <FileNames names={pendingUploadNames} />
        </NoticeCard>
      )}
      {unsavedChangeCount > 0 && (
        <NoticeCard
          icon="sync-outline"
          title={translate("transfer.export.unsavedChanges", { count: unsavedChangeCount })}
          message={translate("transfer.export.onlyOnDevice")}
        />
      )}
    </>
  );
}

function FileNames({ names }: { names: string[] }): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.names}>
      {names.slice(0, MAX_LISTED_NAMES).map((name, index) => (
        <Text key={index} variant="label" weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
      ))}
      {names.length > MAX_LISTED_NAMES && (
        <Text variant="label" color="textSecondary">
          {translate("transfer.export.moreFiles", { number: names.length - MAX_LISTED_NAMES })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { gap: spacing.xxs, marginTop: spacing.xs },
});
