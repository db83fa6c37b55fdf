import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { TransferProgressCard } from "@/features/files/TransferProgressCard";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { OmissionsNotice } from "./OmissionsNotice";
import { useExport } from "./use-export";

const CONTENTS = [
  { key: "tables", icon: "grid-outline" },
  { key: "calendar", icon: "calendar-outline" },
  { key: "files", icon: "attach-outline" },
  { key: "json", icon: "code-slash-outline" },
] as const;

export function ExportCard(): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { isRunning, progress, error, omissions, startExport, cancelExport } = useExport();

  return (
    <Card isTinted>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title">
          {translate("transfer.export.heading")}
        </Text>
        <Text variant="label" color="textSecondary">
          {translate("transfer.export.subheading")}
        </Text>
      </View>
      {CONTENTS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} size={sizes.iconMedium} color="primary" />
          <Text style={styles.rowText}>{translate(`transfer.export.contents.${key}`)}</Text>
        </View>
      ))}
      {error && <ErrorMessage message={describeError(error)} />}
      {isRunning ? (
        <TransferProgressCard
          title={translate("transfer.export.running")}
          progress={progress}
          onCancel={cancelExport}
        />
      ) : (
        <Button
          icon="download-outline"
          label={translate("transfer.export.start")}
          onPress={startExport}
        />
      )}
      {omissions && <OmissionsNotice omissions={omissions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  row: { flexDirection: "row", gap: spacing.md },
  rowText: { flex: 1 },
});
