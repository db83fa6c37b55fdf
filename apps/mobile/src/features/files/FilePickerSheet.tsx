import { type ReactElement, useState } from "react";

import { NoSearchResults } from "@/components/feedback/NoSearchResults";
import { SearchField } from "@/components/inputs/SearchField";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { filterFiles } from "@/domain/files/file-list";
import type { StoredFile } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";

import { FileListItem } from "./FileListItem";

type FilePickerSheetProps = PickerSheetProps<string> & { files: StoredFile[] };

export function FilePickerSheet(props: FilePickerSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={translate("files.attachFile")}
      layout="list"
    >
      <FileOptions {...props} />
    </Sheet>
  );
}

function FileOptions(props: FilePickerSheetProps): ReactElement {
  const translate = useTranslate();
  const [query, setQuery] = useState("");
  const selectAndClose = createSelectHandler(props);
  return (
    <>
      <SearchField placeholder={translate("files.search")} value={query} onChangeText={setQuery} />
      <AnimatedList
        ListComponent={SheetFlatList}
        contentKey={query}
        data={filterFiles(props.files, query)}
        renderItem={({ item }: { item: StoredFile }) => (
          <FileListItem file={item} onSelect={selectAndClose} />
        )}
        ListEmptyComponent={<NoSearchResults query={query} />}
      />
    </>
  );
}
