import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { SHORTCUT_KEYS, type ShortcutName } from "@/platform/browser/shortcut-keys";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { useGetKeyLabels } from "./use-get-key-labels";

/** Shows the keys of the shortcuts in `names`, and a modifier that they share only once. */
export function KeyCaps({ names }: { names: ShortcutName[] }): ReactElement {
  const styles = useStyles();
  const getKeyLabels = useGetKeyLabels();
  return (
    <View style={styles.keys}>
      {uniq(names.flatMap(listDisplayedCombinations).flatMap(getKeyLabels)).map((label) => (
        <Text key={label} variant="caption" color="textSecondary" align="center" style={styles.key}>
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Each priority key has its own result; any other shortcut's further combinations are aliases. */
function listDisplayedCombinations(name: ShortcutName): string[] {
  return name === "priority" ? SHORTCUT_KEYS[name] : SHORTCUT_KEYS[name].slice(0, 1);
}

const useStyles = createThemedStyles(({ colors }) => ({
  keys: { flexDirection: "row", gap: spacing.xs },
  key: {
    minWidth: sizes.icon,
    paddingVertical: sizes.hairline,
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
