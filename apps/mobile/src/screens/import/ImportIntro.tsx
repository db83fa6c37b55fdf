import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Card } from "@/components/primitives/Card";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { ConnectionNotice } from "@/features/sync/ConnectionNotice";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { IMPORT_SOURCE_GROUPS, type ImportSourceKey } from "./import-sources";
import { SourceStepsSheet } from "./SourceStepsSheet";

export function ImportIntro({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const translate = useTranslate();
  const [openSourceKey, setOpenSourceKey] = useState<ImportSourceKey | null>(null);

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <ConnectionNotice message={translate("imports.offline")} />
        <Card isTinted>
          <Text role="heading" aria-level={2} variant="title">
            {translate("imports.heading")}
          </Text>
          <Text>{translate("imports.introduction")}</Text>
          <Button
            icon="document-outline"
            label={translate("imports.chooseFile")}
            onPress={onChooseFile}
          />
        </Card>
        <Text role="heading" aria-level={2} variant="headline" style={styles.sourcesHeading}>
          {translate("imports.sourcesHeading")}
        </Text>
      </View>
      {IMPORT_SOURCE_GROUPS.map((group) => (
        <View key={group.key}>
          <SectionHeader title={translate(`imports.sourceGroups.${group.key}`)} />
          {group.sources.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              title={translate(`importSources.${key}.name`)}
              subtitle={translate(`importSources.${key}.summary`)}
              leading={<IconCircle icon={icon} color={color} />}
              hasChevron
              onPress={() => setOpenSourceKey(key)}
            />
          ))}
        </View>
      ))}
      <SourceStepsSheet
        sourceKey={openSourceKey}
        onClose={() => setOpenSourceKey(null)}
        onChooseFile={() => {
          setOpenSourceKey(null);
          onChooseFile();
        }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  sourcesHeading: { marginTop: spacing.md },
});
