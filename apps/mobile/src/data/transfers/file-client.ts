import { ApiError, ConnectionError, createResponseError } from "@/api/errors";
import { parseJson } from "@/lib/json";
import type {
  FileTransport,
  LocalFile,
  TransferControls,
  TransferResponse,
} from "@/platform/files/types";

/** On the phone, a failed download has a status but no body. */
const DOWNLOAD_ERROR_CODES: Record<number, ApiError["code"]> = {
  404: "not_found",
  410: "stored_file_missing",
};

type Connection = {
  transport: FileTransport;
  serverUrl: string;
  token: string;
  onUnauthorized: () => void;
};

/**
 * Calls the API routes that take or return a file, which `ApiClient` would buffer in memory.
 * Its methods throw `HttpError` or `ConnectionError`. An aborted transfer throws the latter.
 */
export class FileClient {
  constructor(private readonly connection: Connection) {}

  /** Returns the URL of the API route `path`. */
  getUrl(path: string): string {
    return this.connection.serverUrl + path;
  }

  /** Posts `file` and `fields` as a multipart form, and returns the parsed JSON response. */
  async upload<Body>(
    path: string,
    file: LocalFile,
    options: TransferControls & { fields?: Record<string, string> } = {},
  ): Promise<Body> {
    const { transport } = this.connection;
    const response = await transport
      .uploadFile({ ...this.getTarget(path), ...options, file })
      .catch((cause: unknown) => throwConnectionError(path, cause));
    const body = parseJson(response.body);
    if (response.status >= 300 || body === undefined) {
      this.throwResponseError(response);
    }
    return body as Body;
  }

  /** Returns the local URI of the downloaded file, which `shareFile` accepts. */
  async download(path: string, fileName: string, controls: TransferControls = {}): Promise<string> {
    const { transport } = this.connection;
    const result = await transport
      .downloadFile({ ...this.getTarget(path), ...controls, fileName })
      .catch((cause: unknown) => throwConnectionError(path, cause));
    return "uri" in result ? result.uri : this.throwResponseError(result);
  }

  private getTarget(path: string): { url: string; headers: Record<string, string> } {
    return {
      url: this.getUrl(path),
      headers: { Authorization: `Bearer ${this.connection.token}` },
    };
  }

  private throwResponseError({ status, body }: TransferResponse): never {
    if (status === 401) {
      this.connection.onUnauthorized();
    }
    const code = DOWNLOAD_ERROR_CODES[status];
    if (code && !body) {
      throw new ApiError(status, { code, detail: "the download failed" });
    }
    throw createResponseError(status, parseJson(body));
  }
}

function throwConnectionError(path: string, cause: unknown): never {
  throw new ConnectionError(`the transfer of ${path} got no response`, { cause });
}
