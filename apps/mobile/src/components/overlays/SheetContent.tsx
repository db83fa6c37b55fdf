import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { memo, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { useIsInBottomSheet } from "@/components/inputs/use-is-in-bottom-sheet";
import { useSheetBottomInset } from "@/components/keyboard/keyboard-layout";
import { Text } from "@/components/primitives/Text";
import { sizes, spacing } from "@/theme";

export type SheetContentProps = {
  isOpen: boolean;
  title?: string;
  /** A button beside the title. */
  action?: LabeledAction & { disabled?: boolean };
  /** "content" is as tall as its children and scrolls. "list" is tall, for a SheetFlatList. */
  layout?: "content" | "list";
  children: ReactNode;
};

/** Keeps its last content while the sheet closes, when the parent has often cleared its data. */
export const SheetContent = memo(
  function SheetContent({ title, action, layout, children }: SheetContentProps): ReactElement {
    const sheetInset = useSheetBottomInset();
    const isInBottomSheet = useIsInBottomSheet();
    const ScrollContainer = isInBottomSheet ? BottomSheetScrollView : ScrollView;
    const bottomInset = isInBottomSheet ? sheetInset : 0;

    const header = title !== undefined && (
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <Button variant="plain" size="small" {...action} />}
      </View>
    );

    if (layout === "list") {
      return (
        <View style={styles.list}>
          {header}
          {children}
        </View>
      );
    }
    return (
      <ScrollContainer
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ paddingBottom: Math.max(bottomInset, spacing.sm) }}
      >
        {header}
        {children}
      </ScrollContainer>
    );
  },
  (_, nextProps) => !nextProps.isOpen,
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, padding: spacing.sm },
});
