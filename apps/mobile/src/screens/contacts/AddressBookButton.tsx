import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useShowPickerFailure } from "@/components/toasts/use-show-picker-failure";
import { useTranslate } from "@/i18n";
import { pickAddressBookEntry } from "@/platform/address-book/pick-entry";
import type { AddressBookEntry } from "@/platform/address-book/types";

type AddressBookButtonProps = { onSelect: (entry: AddressBookEntry) => void };

/** Renders nothing on a device without an address book. */
export function AddressBookButton({ onSelect }: AddressBookButtonProps): ReactElement | null {
  const translate = useTranslate();
  const showPickerFailure = useShowPickerFailure();

  async function openPicker(): Promise<void> {
    const entry = await pickAddressBookEntry?.().catch((error: unknown) =>
      showPickerFailure(error, translate("device.addressBook.failed")),
    );
    if (entry) {
      onSelect(entry);
    }
  }

  return (
    pickAddressBookEntry && (
      <Button
        variant="tinted"
        icon="book-outline"
        label={translate("device.addressBook.pick")}
        onPress={openPicker}
      />
    )
  );
}
