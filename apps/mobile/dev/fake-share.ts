import type { SharedContent } from "@/platform/incoming-share/types";
import { router } from "expo-router";

/** Plays the part of another app that shares to Daybranch. */
export class FakeShare {
  private content: SharedContent = { texts: [], files: [] };

  readonly readShare = async (): Promise<SharedContent> => this.content;

  shareText(text: string): void {
    this.content = { texts: [text], files: [] };
    router.push("/share");
  }
}
