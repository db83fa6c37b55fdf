import type { LocalFile } from "@/platform/files/types";

/** `texts` includes links. */
export type SharedContent = { texts: string[]; files: LocalFile[] };

/** Resolves to what another app has just shared to Daybranch. */
export type ShareReader = () => Promise<SharedContent>;
