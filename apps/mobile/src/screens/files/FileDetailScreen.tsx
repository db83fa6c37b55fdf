import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ConnectionError } from "@/api/errors";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useStoredVersionIds } from "@/data/hooks/downloads";
import { useCurrentUser, useTable, useTableSelector } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { usePendingUploads } from "@/data/hooks/uploads";
import { listVersions } from "@/domain/files/file-list";
import { getVersionName } from "@/domain/files/names";
import { type FileVersion, findActiveRow, type StoredFile } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { TransferProgressCard } from "@/features/files/TransferProgressCard";
import { UploadList } from "@/features/files/UploadList";
import { useDownload } from "@/features/files/use-download";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { useTranslate } from "@/i18n";
import { openCopy, shareCopy } from "@/platform/files/share-file";
import { spacing } from "@/theme";

import { FileHeader } from "./FileHeader";
import { FileMenu } from "./FileMenu";
import { LinkedTasks } from "./LinkedTasks";
import { VersionListItem } from "./VersionListItem";

export function FileDetailScreen({ fileId }: { fileId: string }): ReactElement {
  const userId = useCurrentUser().id;
  const file = useTableSelector(({ files }) => findActiveRow(files, fileId));
  if (!file) {
    return <MissingRowScreen />;
  }

  const isOwner = file.ownerId === userId;
  return (
    <StackScreen documentTitle={file.name} actions={isOwner && <FileMenu file={file} />}>
      <RejectionNotice table="files" rowId={fileId} />
      <FileDetail file={file} isOwner={isOwner} />
    </StackScreen>
  );
}

function FileDetail({ file, isOwner }: { file: StoredFile; isOwner: boolean }): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { showToast } = useToast();
  const pullToRefresh = usePullToRefresh();
  const versions = listVersions(useTable("fileVersions"), file.id);
  const uploads = usePendingUploads().filter((upload) => upload.fileId === file.id);
  const { downloads } = useAccount();
  const storedVersionIds = useStoredVersionIds();
  const [requestedVersionId, setRequestedVersionId] = useState("");
  const { isRunning, progress, startDownload, cancelDownload } = useDownload((error) => {
    const isOffline = error instanceof ConnectionError;
    showToast({ message: isOffline ? translate("files.version.notStored") : describeError(error) });
  });

  function downloadVersion(version: FileVersion, presentFile = shareCopy): void {
    setRequestedVersionId(version.id);
    startDownload({
      getUri: (controls) => downloads.getVersionUri(version, controls),
      shareUri: (uri) => presentFile(uri, getVersionName(file, version), version.mimeType),
    });
  }

  return (
    <ScreenFlatList
      {...pullToRefresh}
      data={versions}
      renderItem={({ item }) => (
        <VersionListItem
          file={file}
          version={item}
          isOwner={isOwner}
          isStored={storedVersionIds.includes(item.id)}
          onDownload={() => downloadVersion(item)}
        />
      )}
      ListHeaderComponent={
        <>
          <FileHeader
            file={file}
            versions={versions}
            isOwner={isOwner}
            onOpen={(version) => downloadVersion(version, openCopy)}
          >
            {isRunning && !storedVersionIds.includes(requestedVersionId) && (
              <TransferProgressCard
                title={translate("files.downloading")}
                progress={progress}
                onCancel={cancelDownload}
              />
            )}
          </FileHeader>
          <UploadList uploads={uploads} />
          <SectionHeader title={translate("files.history")} />
        </>
      }
      ListFooterComponent={<LinkedTasks fileId={file.id} isOwner={isOwner} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
