export function canShareMessage(): boolean {
  return "share" in navigator;
}

export async function shareMessage(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissal) {
      throw error;
    }
  }
}
