import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { createThemedStyles, radius, sizes } from "@/theme";

/** The corner mark of a block or bar whose change the server rejected. */
export function RejectionMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name="alert-circle" size={sizes.iconTiny} color="error" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: sizes.hairline,
    borderBottomLeftRadius: radius.block,
    backgroundColor: colors.background,
  },
}));
