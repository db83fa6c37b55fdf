import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { NoSearchResults } from "@/components/feedback/NoSearchResults";
import { SearchField } from "@/components/inputs/SearchField";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { listSortedContacts } from "@/domain/contacts/contact-list";
import { getContactSections } from "@/domain/contacts/contact-sections";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { ContactListItem } from "./ContactListItem";

export function ContactsScreen(): ReactElement {
  const translate = useTranslate();
  const hasContacts = listSortedContacts(useTable("contacts")).length > 0;
  return (
    <StackScreen isInSidebar title={translate("contacts.title")}>
      {hasContacts ? (
        <ContactList />
      ) : (
        <EmptyState
          icon="people-outline"
          title={translate("contacts.emptyTitle")}
          message={translate("contacts.emptyMessage")}
          action={{ label: translate("contacts.add"), onPress: openNewContact }}
          secondaryAction={{
            label: translate("transfer.importAction"),
            onPress: () => router.navigate("/import"),
          }}
        />
      )}
      <FloatingButton label={translate("contacts.newTitle")} onPress={openNewContact} />
    </StackScreen>
  );
}

function ContactList(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh();
  const contacts = useTable("contacts");
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  return (
    <>
      <SearchField placeholder={translate("contacts.search")} value={text} onChangeText={setText} />
      <ScreenSectionList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        contentKey={query}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        sections={getContactSections(contacts, query)}
        renderHeader={(section) => <SectionHeader title={section.key} style={styles.header} />}
        renderRow={(contact) => <ContactListItem contact={contact} />}
        ListEmptyComponent={
          <NoSearchResults
            query={query}
            title={translate("contacts.noResults", { query })}
            action={{ label: translate("contacts.add"), onPress: openNewContact }}
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function openNewContact(): void {
  router.navigate("/contact/new");
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: sizes.chip,
    paddingTop: spacing.md,
    marginBottom: -spacing.xs,
    backgroundColor: colors.background,
  },
  list: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
}));
