import type { FileTransport, TransferResponse, UploadRequest } from "@/platform/files/types";
import type { FileStorage } from "@/platform/storage/types";

/** Stores each file's source URI instead of its bytes. */
export class MemoryFileStorage implements FileStorage {
  readonly urisByPath = new Map<string, string>();

  async storeFile(path: string, sourceUri: string) {
    this.urisByPath.set(path, sourceUri);
  }

  async getFileUri(path: string) {
    return this.urisByPath.get(path) ?? null;
  }

  async listFileNames(directoryPath: string) {
    return [...this.urisByPath.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1));
  }

  async removeFile(path: string) {
    this.urisByPath.delete(path);
  }

  async removeTemporaryFiles() {}

  async removeDirectory(directoryPath: string) {
    for (const path of this.urisByPath.keys()) {
      if (path.startsWith(`${directoryPath}/`)) {
        this.urisByPath.delete(path);
      }
    }
  }
}

/** Records uploads and accepts them, unless a test replaces `answerUpload`. */
export class FakeFileTransport implements FileTransport {
  readonly uploadRequests: UploadRequest[] = [];
  answerUpload = async (_request: UploadRequest): Promise<TransferResponse> => ({
    status: 200,
    body: "{}",
  });

  uploadFile(request: UploadRequest) {
    this.uploadRequests.push(request);
    return this.answerUpload(request);
  }

  async downloadFile() {
    return { status: 404, body: "" };
  }
}
