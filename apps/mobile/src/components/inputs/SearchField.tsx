import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Icon } from "@/components/primitives/Icon";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import { TextInput, type TextInputProps } from "./TextInput";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
};

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={sizes.iconMedium} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label={translate("common.clearSearch")}
          size={sizes.iconMedium}
          color="outline"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.screen,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
