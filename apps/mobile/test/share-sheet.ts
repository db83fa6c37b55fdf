import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

type Payload = { value: string; shareType: string; mimeType: string; contentUri?: string };

function getCopyDirectory() {
  return new Directory(Paths.cache, "expo-sharing");
}

/** What other apps share to Daybranch, behind the functions of expo-sharing. */
class ShareSheet {
  private payloads: Payload[] = [];

  readonly module = {
    shareAsync: jest.fn(),
    getSharedPayloads: () => this.payloads.map(({ contentUri: _, ...payload }) => payload),
    getResolvedSharedPayloadsAsync: async () => {
      // The library requests each link, and tests have no network.
      if (this.payloads.some(({ shareType }) => shareType === "url")) {
        throw new Error("Failed to resolve shared data");
      }
      return this.payloads;
    },
    clearSharedPayloads: () => {
      this.payloads = [];
      if (getCopyDirectory().exists) {
        getCopyDirectory().delete();
      }
    },
  };

  addText(value: string) {
    this.payloads.push({
      value,
      shareType: URL.canParse(value) ? "url" : "text",
      mimeType: "text/plain",
    });
  }

  addFile(name: string, mimeType: string) {
    const copy = new File(getCopyDirectory(), name);
    copy.create({ intermediates: true });
    copy.write("content");
    const source = Platform.select({
      android: {
        value: "content://media/1",
        shareType: mimeType.startsWith("text/") ? "text" : "file",
      },
      default: { value: copy.uri, shareType: "file" },
    });
    this.payloads.push({ ...source, mimeType, contentUri: copy.uri });
  }
}

export const shareSheet = new ShareSheet();
