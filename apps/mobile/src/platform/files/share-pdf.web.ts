export const PDF_ACTION = "print";

const FRAME_ID = "print-frame";

/**
 * Opens the browser's print dialog for `html`, whose title becomes the name of the PDF. expo-print
 * would print the app's own page instead.
 */
export async function sharePdf(html: string): Promise<void> {
  // Some browsers return from `print` before they have read the frame, so it stays until the next.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.sandbox.add("allow-modals", "allow-same-origin");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  // A browser may name the PDF after the page instead of the frame.
  const pageTitle = document.title;
  document.title = frame.contentDocument?.title ?? pageTitle;
  frame.contentWindow?.print();
  document.title = pageTitle;
}
