export function canShareLink(): boolean {
  return "share" in navigator;
}

export async function shareLink(url: string): Promise<void> {
  try {
    await navigator.share({ url });
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissal) {
      throw error;
    }
  }
}
