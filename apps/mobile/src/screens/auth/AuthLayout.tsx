import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FormScreen } from "@/components/layout/FormScreen";
import type { IconName } from "@/components/primitives/Icon";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Logo } from "@/components/primitives/Logo";
import { Text } from "@/components/primitives/Text";
import { sizes, spacing, type ThemeColor } from "@/theme";

type AuthLayoutProps = {
  /** Replaces the logo. */
  icon?: IconName;
  iconColor?: ThemeColor;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
};

const ICON_SIZE = 60;
const TOP_PADDING_RATIO = 0.08;

export function AuthLayout({
  icon,
  iconColor,
  title,
  message,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FormScreen
      title={title}
      hasHeader={false}
      footer={footer}
      style={styles.form}
      contentStyle={{ paddingTop: height * TOP_PADDING_RATIO }}
    >
      {icon ? (
        <IconCircle icon={icon} color={iconColor} size={ICON_SIZE} />
      ) : (
        <Logo size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text variant="row" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.sm,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
