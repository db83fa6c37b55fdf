import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { FieldScrollView } from "@/components/keyboard/keyboard-layout";
import { useHeaderHairline } from "@/components/lists/use-header-hairline";
import { createThemedStyles, sizes, spacing } from "@/theme";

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
  const styles = useStyles();
  const hairlineProps = useHeaderHairline();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > sizes.hairline;
  return (
    <StackScreen {...screenProps}>
      <View style={[styles.form, style]}>
        <FieldScrollView
          {...hairlineProps}
          footerHeight={footerHeight}
          keyboardShouldPersistTaps="handled"
          style={[hairlineProps.style, footer ? styles.fieldsAboveFooter : null]}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          <View style={[styles.fields, contentStyle]}>{children}</View>
        </FieldScrollView>
        {footer && (
          <View
            style={[styles.footer, isScrollable && styles.dockedFooter]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </View>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { flex: 1 },
  fieldsAboveFooter: { flexGrow: 0 },
  fields: { gap: spacing.lg, padding: spacing.screen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderColor: colors.background,
  },
  dockedFooter: { borderColor: colors.separator },
}));
