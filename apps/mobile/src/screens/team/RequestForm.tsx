import type { ComponentProps, PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SubmitButton } from "@/features/errors/SubmitButton";
import { spacing } from "@/theme";

type RequestFormProps = PropsWithChildren<ComponentProps<typeof SubmitButton>>;

/** A sheet's fields, above the button that sends them to the server. */
export function RequestForm({ children, ...buttonProps }: RequestFormProps): ReactElement {
  return (
    <View style={styles.form}>
      {children}
      <SubmitButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
