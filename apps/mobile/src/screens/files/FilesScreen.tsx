import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { NoSearchResults } from "@/components/feedback/NoSearchResults";
import { SearchField } from "@/components/inputs/SearchField";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { usePendingUploads } from "@/data/hooks/uploads";
import { filterFiles, listRecentFiles } from "@/domain/files/file-list";
import type { StoredFile } from "@/domain/tables/rows";
import { FileListItem } from "@/features/files/FileListItem";
import { FileSourceSheet } from "@/features/files/FileSourceSheet";
import { UploadList } from "@/features/files/UploadList";
import { useUploadActions } from "@/features/files/use-upload-actions";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { StorageUsage } from "./StorageUsage";

export function FilesScreen(): ReactElement {
  const translate = useTranslate();
  const { uploadFile } = useUploadActions();
  const files = listRecentFiles(useTable("files"), useTable("fileVersions"));
  const hasUploads = usePendingUploads().length > 0;
  const [isPicking, setIsPicking] = useState(false);
  const uploadAction = { label: translate("files.upload"), onPress: () => setIsPicking(true) };

  return (
    <StackScreen isInSidebar title={translate("files.title")}>
      {files.length > 0 || hasUploads ? (
        <FileList files={files} />
      ) : (
        <EmptyState
          icon="documents-outline"
          title={translate("files.emptyTitle")}
          message={translate("files.emptyMessage")}
          action={{ ...uploadAction, label: translate("files.uploadFirst") }}
        />
      )}
      <FloatingButton {...uploadAction} />
      <FileSourceSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={translate("files.upload")}
        onSelect={uploadFile}
      />
    </StackScreen>
  );
}

function FileList({ files }: { files: StoredFile[] }): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const uploads = usePendingUploads();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  return (
    <>
      <SearchField placeholder={translate("files.search")} value={text} onChangeText={setText} />
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentKey={query}
        data={filterFiles(files, query)}
        renderItem={({ item }) => <FileListItem file={item} />}
        ListHeaderComponent={
          <>
            {query === "" && <StorageUsage />}
            <UploadList uploads={uploads} />
          </>
        }
        ListEmptyComponent={
          query === "" ? null : (
            <NoSearchResults query={query} message={translate("search.noResultsMessage")} />
          )
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
});
