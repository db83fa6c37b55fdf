import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { ModalLayer } from "@/components/overlays/ModalLayer";
import { Portal } from "@/components/overlays/Portal";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, shadows, spacing } from "@/theme";

export type ChoiceRequest = {
  title: string;
  message?: string;
  buttons: (LabeledAction & { isDestructive?: boolean })[];
  cancelLabel?: string;
  onCancel: () => void;
};

const MAX_CARD_WIDTH = 340;

/** A custom dialog, for browsers and for more choices than a system alert supports. */
export function DialogCard({ request }: { request: ChoiceRequest }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { title, message, buttons, cancelLabel, onCancel } = request;
  const defaultVariant = buttons.length === 1 ? "primary" : "tinted";

  return (
    <Portal>
      <ModalLayer key="dialog" isOpen label={title} onClose={onCancel}>
        <View style={styles.card}>
          <View style={styles.texts}>
            <Text role="heading" aria-level={2} variant="headline" align="center" numberOfLines={4}>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {buttons.map(({ label, isDestructive, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? "destructive" : defaultVariant}
              onPress={onPress}
            />
          ))}
          <Button
            variant="plain"
            label={cancelLabel ?? translate("common.cancel")}
            onPress={onCancel}
          />
        </View>
      </ModalLayer>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: "86%",
    maxWidth: MAX_CARD_WIDTH,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { gap: spacing.sm, padding: spacing.sm },
}));
