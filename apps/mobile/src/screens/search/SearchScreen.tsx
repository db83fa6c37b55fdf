import { type ReactElement, useDeferredValue, useState } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { SearchField } from "@/components/inputs/SearchField";
import { StackScreen } from "@/components/layout/StackScreen";
import { useTranslate } from "@/i18n";

import { SearchResultList } from "./SearchResultList";
import { usePrepareSearch } from "./use-prepare-search";

export function SearchScreen(): ReactElement {
  const translate = useTranslate();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  usePrepareSearch();
  return (
    <StackScreen title={translate("common.search")}>
      <SearchField
        autoFocus
        placeholder={translate("search.placeholder")}
        value={text}
        onChangeText={setText}
      />
      {query === "" ? (
        <EmptyState
          icon="search-outline"
          title={translate("search.promptTitle")}
          message={translate("search.promptMessage")}
        />
      ) : (
        <SearchResultList query={query} />
      )}
    </StackScreen>
  );
}
