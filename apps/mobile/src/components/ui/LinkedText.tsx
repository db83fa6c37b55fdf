import { find } from "linkifyjs";
import type { ReactElement } from "react";
import { Linking, Text as NativeText } from "react-native";

import { useTranslate } from "@/i18n";
import { splitAtSpans, type TextSpan } from "@/lib/text-span";
import { createThemedStyles } from "@/theme";

import { Text, type TextProps } from "./Text";
import { useToast } from "./use-toast";

type LinkedTextProps = Omit<TextProps, "children"> & { text: string };

/** The text may come from a teammate or an import, so a link cannot open a local file. */
const ALLOWED_SCHEME = /^(https?|mailto):/i;

export function findLinks(text: string): (TextSpan & { href: string })[] {
  return find(text, { defaultProtocol: "https" }).filter(({ href }) => ALLOWED_SCHEME.test(href));
}

/** Text whose web and e-mail addresses can be tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { showToast } = useToast();

  function openLink(href: string): void {
    Linking.openURL(href).catch(() => showToast({ message: translate("taskDetail.linkFailed") }));
  }

  return (
    <Text suppressHighlighting {...textProps}>
      {splitAtSpans(text, findLinks(text)).map(({ text: segmentText, span: link }) =>
        link ? (
          <NativeText
            key={link.start}
            role="link"
            onPress={() => openLink(link.href)}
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
