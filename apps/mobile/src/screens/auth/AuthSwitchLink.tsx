import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { spacing } from "@/theme";

/** Links Sign in and Sign up to each other. */
export function AuthSwitchLink({
  question,
  ...action
}: LabeledAction & { question: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{question}</Text>
      <Button variant="plain" size="small" style={styles.button} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  button: { paddingHorizontal: spacing.xs },
});
