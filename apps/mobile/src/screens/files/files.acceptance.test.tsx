import { screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { mockDownloads } from "@/test/file-transfers";
import { acceptUploads, pickFile, PROPOSAL_ROWS } from "@/test/files";
import { advanceTime, renderApp } from "@/test/render-app";

test("a new version joins the history and version 1 still downloads", async () => {
  const download = mockDownloads();
  const { user, server } = await renderApp({ route: "/file/file-1", ...PROPOSAL_ROWS });
  acceptUploads(server);

  await pickFile(user, "New version", { name: "Proposal.pdf" });
  expect(await screen.findByText("Version 2")).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Download version 1" }));
  await advanceTime(0);

  expect(download.mock.lastCall?.[0]).toBe("http://localhost/api/files/file-1/versions/1");
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Proposal\.pdf$/);
});
