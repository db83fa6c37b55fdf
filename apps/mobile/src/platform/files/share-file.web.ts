/** Safari reads an object URL after the click has returned, so it cannot be revoked at once. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the object URL `uri` as `fileName`, and then revokes it. */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.type = mimeType;
  link.click();
  setTimeout(() => URL.revokeObjectURL(uri), OBJECT_URL_LIFETIME_MS);
}

/** Leaves `uri` valid, because a preview or an upload may still use it. */
export async function shareCopy(uri: string, fileName: string, mimeType: string): Promise<void> {
  const response = await fetch(uri);
  await shareFile(URL.createObjectURL(await response.blob()), fileName, mimeType);
}

/** Shown from its object URL, an HTML file could run scripts in the app's origin. */
export const openCopy = shareCopy;

export async function shareText(text: string, fileName: string, mimeType: string): Promise<void> {
  await shareFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName, mimeType);
}
