import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

type DecisionCardProps = {
  leading: ReactElement;
  title: string;
  message: string;
  actions?: { primary: LabeledAction; secondary: LabeledAction };
  /** For a state that needs no answer. */
  isOutlined?: boolean;
  children?: ReactNode;
};

/** Shows an item's state, with the actions that resolve it. */
export function DecisionCard({
  leading,
  title,
  message,
  actions,
  isOutlined,
  children,
}: DecisionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOutlined && styles.outlined]}>
      <View style={styles.header}>
        {leading}
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
      {actions && (
        <View style={styles.actions}>
          <Button size="small" style={styles.button} {...actions.primary} />
          <Button size="small" variant="surface" style={styles.button} {...actions.secondary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.controlBackground,
  },
  outlined: {
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
}));
