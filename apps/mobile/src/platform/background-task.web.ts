import type { BackgroundTask } from "./background-task";

/** A hidden browser tab keeps its socket, and a closed one cannot run at all. */
export const backgroundTask: BackgroundTask | undefined = undefined;
