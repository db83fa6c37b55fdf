import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/theme";

import { StackScreen, type StackScreenProps } from "./StackScreen";

type FormScreenProps = StackScreenProps & {
  /** The form's buttons. They follow the fields, and stay above the keyboard when those scroll. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function FormScreen({
  footer,
  style,
  contentStyle,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  return (
    <StackScreen {...screenProps}>
      <View style={[styles.form, style]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={footer ? styles.fieldsAboveFooter : null}
          contentContainerStyle={[styles.fields, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fieldsAboveFooter: { flexGrow: 0 },
  fields: { gap: spacing.lg, padding: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
