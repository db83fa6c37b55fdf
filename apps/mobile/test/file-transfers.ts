import { getDocumentAsync } from "expo-document-picker";
import { type DownloadTaskOptions, File, Paths } from "expo-file-system";

/** Makes the document picker return a file, as a cache copy under another name. */
export function mockPickedDocument(name: string, size = 1024) {
  const cacheCopy = new File(Paths.cache, "picker-copy");
  cacheCopy.create({ overwrite: true });
  const asset = { uri: cacheCopy.uri, name, size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

/** Responds to every native upload with `body` as JSON. */
export function mockUploadResponse(body: unknown, status = 200) {
  const response = { status, body: JSON.stringify(body), headers: {} };
  return jest.spyOn(File.prototype, "upload").mockResolvedValue(response);
}

/** Replaces the native part of each download task. By default, it writes an empty file. */
export function mockDownloads(
  transfer = async (file: File, _?: DownloadTaskOptions) => file.create(),
) {
  return jest.spyOn(File, "createDownloadTask").mockImplementation((_, file, options) => ({
    downloadAsync: () => transfer(file, options).then(() => file),
  }));
}
