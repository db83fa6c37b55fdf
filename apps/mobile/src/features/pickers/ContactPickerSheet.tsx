import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { Avatar } from "@/components/primitives/Avatar";
import { useTable } from "@/data/hooks/rows";
import { createRow, type RowChange } from "@/domain/changes/changes";
import { listSortedContacts } from "@/domain/contacts/contact-list";
import { CONTACT_ROLES, type ContactRole } from "@/domain/contacts/contact-role";
import { MAX_CONTACT_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { createNameMatcher } from "@/lib/text";
import { sizes, spacing } from "@/theme";

import { PickerList } from "./PickerList";

type ContactSelection = Pick<Task, "contactId" | "contactRole">;

type ContactPickerSheetProps = PickerSheetProps<ContactSelection> & {
  selectedId: string | null;
  /** Passing a role, even null, shows the switch between "for" and "by". */
  role?: ContactRole | null;
  /** Selects the contact of a filter: null matches all contacts, and the Create row is omitted. */
  isFilter?: boolean;
  noneLabel?: string;
};

export function ContactPickerSheet(props: ContactPickerSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={translate(props.isFilter ? "filters.byContact" : "pickers.contact.title")}
      layout="list"
    >
      <ContactOptions {...props} />
    </Sheet>
  );
}

function ContactOptions(props: ContactPickerSheetProps): ReactElement {
  const { selectedId, isFilter, onSelect } = props;
  const translate = useTranslate();
  const contacts = listSortedContacts(useTable("contacts"));
  const [role, setRole] = useState(props.role ?? "for_them");
  const hasRole = props.role !== undefined;
  const selectAndClose = createSelectHandler(props);

  function changeRole(contactRole: ContactRole): void {
    setRole(contactRole);
    if (selectedId) {
      onSelect({ contactId: selectedId, contactRole });
    }
  }

  return (
    <>
      {hasRole && (
        <SegmentedSwitch
          options={CONTACT_ROLES.map((value) => ({
            value,
            label: translate(`pickers.contact.roles.${value}`),
          }))}
          value={role}
          onChange={changeRole}
          style={styles.roleSwitch}
        />
      )}
      <PickerList
        listItems={(query) => {
          const matchesName = createNameMatcher(query);
          return contacts.filter(({ name, organization }) =>
            matchesName(`${name} ${organization ?? ""}`),
          );
        }}
        getName={(contact) => contact.name}
        getOption={({ id, name, organization }) => ({
          id,
          subtitle: organization ?? undefined,
          leading: <Avatar name={name} size={sizes.chip} />,
        })}
        selectedId={selectedId}
        leadingWidth={sizes.chip}
        noneLabel={
          props.noneLabel ?? translate(isFilter ? "filters.anyContact" : "pickers.contact.none")
        }
        emptyMessage={translate(isFilter ? "contacts.emptyTitle" : "pickers.contact.empty")}
        maxNameLength={MAX_CONTACT_NAME_LENGTH}
        createItem={
          isFilter
            ? undefined
            : ({ createId }, name): RowChange[] => [createRow("contacts", createId(), { name })]
        }
        onSelect={(contactId) =>
          selectAndClose({ contactId, contactRole: contactId && hasRole ? role : null })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  roleSwitch: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
