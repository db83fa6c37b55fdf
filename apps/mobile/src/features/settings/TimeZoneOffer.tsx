import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useCurrentUser } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { getDeviceLocaleSettings, useTranslate } from "@/i18n";
import { getTimeZoneCity } from "@/lib/time-zone-list";

import { useUpdateUser } from "./use-update-user";

/** Offers to set the account's time zone to the device's, once per change of the device's zone. */
export function TimeZoneOffer(): null {
  const translate = useTranslate();
  const dialog = useDialog();
  const updateUser = useUpdateUser();
  const accountZone = useCurrentUser().timeZone;
  const [previousZone, setPreviousZone] = useDevicePreference<string | null>(
    "deviceTimeZone",
    null,
  );

  const checkDeviceZone = useEffectEvent(async () => {
    const { timeZone } = getDeviceLocaleSettings();
    if (timeZone === previousZone) {
      return;
    }
    setPreviousZone(timeZone);
    if (previousZone === null || timeZone === accountZone) {
      return;
    }

    const cities = { city: getTimeZoneCity(timeZone), accountCity: getTimeZoneCity(accountZone) };
    const isConfirmed = await dialog.confirm({
      title: translate("settings.timeZone.offerTitle", cities),
      message: translate("settings.timeZone.offerMessage", cities),
      confirmLabel: translate("settings.timeZone.offerConfirm"),
      cancelLabel: translate("common.notNow"),
    });
    if (isConfirmed) {
      await updateUser({ timeZone });
    }
  });

  useEffect(() => {
    void checkDeviceZone();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void checkDeviceZone();
      }
    });
    return (): void => subscription.remove();
  }, []);

  return null;
}
