import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";

import { Text, type TextProps } from "@/components/primitives/Text";
import { findLinks } from "@/lib/links";
import { splitAtSpans } from "@/lib/text-span";
import { createThemedStyles } from "@/theme";

import { useOpenUrl } from "./use-open-url";

type LinkedTextProps = Omit<TextProps, "children"> & { text: string };

/** Text whose web and e-mail addresses can be tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <Text suppressHighlighting {...textProps}>
      {splitAtSpans(text, findLinks(text)).map(({ text: segmentText, span: link }) =>
        link ? (
          <NativeText
            key={link.start}
            role="link"
            onPress={() => openUrl(link.href)}
            style={styles.link}
          >
            {segmentText}
          </NativeText>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: "underline" },
}));
