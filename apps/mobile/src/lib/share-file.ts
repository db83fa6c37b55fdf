import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the share sheet for the local file at `uri`. */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** Writes `text` to the cache, where the receiving app can read it later, and shares that file. */
export async function shareText(text: string, fileName: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile(file.uri, fileName, mimeType);
}
