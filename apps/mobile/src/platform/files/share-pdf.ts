import { attempt } from "es-toolkit";
import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";

import { shareText } from "./share-file";

/** `margin` is in points, and must equal the `@page` margin of the HTML. */
type PdfOptions = { fileName: string; margin: number };

/** What `sharePdf` does on this platform. */
export const PDF_ACTION: "share" | "print" = "share";

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGIONS = new Set<string | null>(["US", "CA", "MX", "CL", "CO", "PH"]);

/** Renders `html` on the paper of the device's region and opens the share sheet for the PDF. */
export async function sharePdf(html: string, { fileName, margin }: PdfOptions): Promise<void> {
  const [{ regionCode }] = getLocales();
  const { uri, base64 = "" } = await printToFileAsync({
    html,
    // In Expo Go on Android, expo-file-system can neither read nor delete the file at `uri`.
    base64: true,
    ...(LETTER_REGIONS.has(regionCode) ? LETTER_POINTS : A4_POINTS),
    // iOS reads this option, and Android the `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  // The library's file is outside the directory that sign-out clears.
  attempt(() => new File(uri).delete());
  await shareText(base64, fileName, "application/pdf", "base64");
}
