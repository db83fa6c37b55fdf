import type {
  DownloadRequest,
  DownloadResult,
  TransferProgress,
  TransferResponse,
  UploadRequest,
} from "./types";

function getProgress({ loaded, total, lengthComputable }: ProgressEvent): TransferProgress {
  return { transferredBytes: loaded, totalBytes: lengthComputable ? total : null };
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. A request with a body is a POST. */
function sendRequest(
  { url, headers, onProgress, signal }: UploadRequest | DownloadRequest,
  body?: FormData,
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? "POST" : "GET", url);
    request.responseType = "blob";
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    const progressSource = body ? request.upload : request;
    progressSource.onprogress = (event) => onProgress?.(getProgress(event));
    request.onload = () => resolve({ status: request.status, content: request.response as Blob });
    request.onerror = () => reject(new Error(`the request to ${url} failed`));
    request.onabort = () => reject(new Error(`the request to ${url} was aborted`));
    signal?.addEventListener("abort", () => request.abort(), { once: true });
    request.send(body);
  });
}

export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { file, fields = {} } = request;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  form.append("file", await (await fetch(file.uri)).blob(), file.name);
  const { status, content } = await sendRequest(request, form);
  return { status, body: await content.text() };
}

export async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const { status, content } = await sendRequest(request);
  return status === 200
    ? { uri: URL.createObjectURL(content) }
    : { status, body: await content.text() };
}
