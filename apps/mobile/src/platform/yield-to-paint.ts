/**
 * Resolves once a pending frame has had the chance to paint. A phone need not wait: its storage
 * and network calls already run on other threads.
 */
export async function yieldToPaint(): Promise<void> {}
