import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useRow } from "@/data/hooks/rows";
import { CONTACT_ROLES } from "@/domain/contacts/contact-role";
import type { ItemFilter } from "@/domain/filters/filters";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { useTranslate } from "@/i18n";

import { ContextFilterSheet } from "./ContextFilterSheet";
import { OptionChip } from "./OptionChip";

type FilterChipsProps = { filter: ItemFilter; onChange: (filter: ItemFilter) => void };

/** The context and contact chips of Tasks and Calendar, for use inside a `ChipRow`. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const translate = useTranslate();
  const { openSheet, getSheetProps, hasOpened } = useSheetGroup<"context" | "contact">();
  const [firstContextId, ...otherContextIds] = filter.contextIds;
  const context = useRow("contexts", firstContextId);
  const contact = useRow("contacts", filter.contactId);
  const contextSuffix = otherContextIds.length > 0 ? ` +${otherContextIds.length}` : "";

  const setContextIds = (contextIds: string[]): void => onChange({ ...filter, contextIds });
  const setContactId = (contactId: string | null): void =>
    onChange({ ...filter, contactId, contactRole: null });

  return (
    <>
      <Chip
        hasMenu
        label={context ? context.name + contextSuffix : translate("filters.context")}
        isSelected={context !== undefined}
        onPress={() => openSheet("context")}
        onRemove={context && (() => setContextIds([]))}
      />
      <Chip
        hasMenu
        label={contact?.name ?? translate("filters.contact")}
        isSelected={contact !== undefined}
        onPress={() => openSheet("contact")}
        onRemove={contact && (() => setContactId(null))}
      />
      {contact && (
        <OptionChip
          title={translate("filters.role")}
          options={[null, ...CONTACT_ROLES].map((value) => ({
            value,
            label: translate(`filters.roles.${value ?? "any"}`),
          }))}
          value={filter.contactRole}
          isSelected={filter.contactRole !== null}
          onChange={(contactRole) => onChange({ ...filter, contactRole })}
        />
      )}
      {hasOpened && (
        <ContextFilterSheet
          {...getSheetProps("context")}
          selectedIds={filter.contextIds}
          onChange={setContextIds}
        />
      )}
      {hasOpened && (
        <ContactPickerSheet
          {...getSheetProps("contact")}
          isFilter
          selectedId={filter.contactId}
          onSelect={({ contactId }) => setContactId(contactId)}
        />
      )}
    </>
  );
}
