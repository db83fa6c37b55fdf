import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";

import { buildFile, buildFileLink, buildFileVersion } from "./builders";
import { mockPickedDocument } from "./file-transfers";
import type { MemoryServer } from "./memory-server";
import { advanceTime, type TestUser } from "./render-app";

/** "Proposal.pdf" at version 1, with the id "file-1". */
export const PROPOSAL_ROWS = {
  files: [buildFile({ id: "file-1" })],
  fileVersions: [buildFileVersion()],
};

/** Makes every native upload add its rows to `server`. */
export function acceptUploads(server: MemoryServer) {
  jest.spyOn(File.prototype, "upload").mockImplementation(async (url, options) => {
    const fileId = url.split("/").at(-2)!;
    const { name, taskId } = options!.parameters!;
    const file =
      server.getRow("files", fileId) ?? buildFile({ id: fileId, name, currentVersion: 0 });
    const version = buildFileVersion({ fileId, version: file.currentVersion + 1 });
    server.putRow("files", { ...file, currentVersion: version.version });
    server.putRow("fileVersions", version);
    if (taskId) {
      server.putRow("fileLinks", buildFileLink({ fileId, taskId }));
    }
    return { status: 200, body: JSON.stringify(version), headers: {} };
  });
}

/** Presses `buttonName` and picks a document. */
export async function pickFile(
  user: TestUser,
  buttonName: string,
  { name, sizeBytes }: { name: string; sizeBytes?: number },
) {
  mockPickedDocument(name, sizeBytes);
  await user.press(await screen.findByRole("button", { name: buttonName }));
  await user.press(await screen.findByRole("button", { name: "Choose a file" }));
  await advanceTime(0);
}
