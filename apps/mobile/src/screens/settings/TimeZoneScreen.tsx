import { memo, type ReactElement, useDeferredValue, useState } from "react";

import { NoSearchResults } from "@/components/feedback/NoSearchResults";
import { SearchField } from "@/components/inputs/SearchField";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { ListRow } from "@/components/lists/ListRow";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { getDeviceLocaleSettings, getLanguage, useFormatters, useTranslate } from "@/i18n";
import { getMinuteOfDay } from "@/lib/time";
import {
  findSupportedName,
  getTimeZoneCity,
  isSameTimeZone,
  searchTimeZones,
  type TimeZoneEntry,
} from "@/lib/time-zone-list";
import { navigateBack } from "@/platform/navigation";

export function TimeZoneScreen(): ReactElement {
  const translate = useTranslate();
  const language = getLanguage(useCurrentUser().locale);
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  return (
    <StackScreen title={translate("settings.timeZone.title")}>
      <SearchField
        placeholder={translate("settings.timeZone.search")}
        value={text}
        onChangeText={setText}
      />
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentKey={query}
        data={searchTimeZones(query, language)}
        keyExtractor={(entry) => entry.names.join()}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListHeaderComponent={query === "" ? <SuggestedZones /> : null}
        ListEmptyComponent={
          <NoSearchResults
            query={query}
            message={translate("settings.timeZone.noResultsMessage")}
          />
        }
      />
    </StackScreen>
  );
}

function SuggestedZones(): ReactElement {
  const translate = useTranslate();
  const accountZone = useCurrentUser().timeZone;
  const deviceZone = getDeviceLocaleSettings().timeZone;
  return (
    <>
      {!isSameTimeZone(accountZone, deviceZone) && (
        <ZoneRow timeZone={accountZone} subtitle={translate("settings.timeZone.current")} />
      )}
      <ZoneRow timeZone={deviceZone} subtitle={translate("settings.timeZone.device")} />
      <SectionHeader title={translate("settings.timeZone.all")} />
    </>
  );
}

const EntryRow = memo(function EntryRow({ entry }: { entry: TimeZoneEntry }): ReactElement | null {
  const timeZone = findSupportedName(entry);
  if (!timeZone) {
    return null;
  }
  return <ZoneRow timeZone={timeZone} title={entry.city} subtitle={entry.countryName} />;
});

type ZoneRowProps = { timeZone: string; title?: string; subtitle: string };

function ZoneRow({ timeZone, title, subtitle }: ZoneRowProps): ReactElement {
  const { formatMinuteOfDay } = useFormatters();
  const updateUser = useUpdateUser();
  const nowMs = useNowMs();
  const isSelected = isSameTimeZone(useCurrentUser().timeZone, timeZone);

  async function selectZone(): Promise<void> {
    if (await updateUser({ timeZone })) {
      navigateBack();
    }
  }

  return (
    <ListRow
      title={title ?? getTimeZoneCity(timeZone)}
      subtitle={subtitle}
      value={formatMinuteOfDay(getMinuteOfDay(nowMs, timeZone))}
      isSelected={isSelected}
      onPress={selectZone}
    />
  );
}
