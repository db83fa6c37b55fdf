import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { buildContext, buildDiaryEntry } from "@/test/builders";
import { renderApp } from "@/test/render-app";

const acme = buildContext({ name: "Acme", hourlyRate: 9000 });
const lunch = buildDiaryEntry({ contextId: acme.id, note: "Lunch" });
const data = {
  contexts: [acme],
  diaryEntries: [
    buildDiaryEntry({ contextId: acme.id, note: "Workshop" }),
    lunch,
    buildDiaryEntry({ contextId: acme.id, note: "Errand", isEstimated: true }),
  ],
};

async function excludeLunch(user) {
  await user.press(screen.getByLabelText("Create statement"));
  await user.press(await screen.findByText("Choose"));
  await user.press(await screen.findByLabelText(/^Leave out Lunch/));
  await user.press(screen.getByLabelText("Done"));
}

test("the preview says how much time it leaves out", async () => {
  const { user } = await renderApp({ route: `/reports?contextId=${acme.id}`, ...data });

  await excludeLunch(user);

  expect(await screen.findByText("1 entry left out · 1 h")).toBeOnTheScreen();
  expect(screen.getByText("≈ 1 h is estimated, and left out")).toBeOnTheScreen();
});

test("shares a PDF that is named after the client and the period", async () => {
  // As in Expo Go on Android, the file at `uri` is not accessible.
  jest.mocked(printToFileAsync).mockImplementationOnce(async ({ html, base64 }) => ({
    uri: "file:///host/cache/Print/8f3a.pdf",
    base64: base64 ? Buffer.from(html).toString("base64") : undefined,
  }));
  const { user } = await renderApp({ route: `/statement?contextId=${acme.id}`, ...data });

  await user.press(screen.getByLabelText("Share PDF"));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(decodeURI(uri)).toContain("Statement of hours Acme 2027-01-01 2027-01-31.pdf");
  expect(await new File(uri).text()).toContain("€180.00");
});

test("an entry that is left out is stored for the other devices", async () => {
  const { user, server } = await renderApp({ route: `/reports?contextId=${acme.id}`, ...data });

  await excludeLunch(user);

  await waitFor(() =>
    expect(server.getRow("contexts", acme.id).statementExcludedEntryIds).toEqual([lunch.id]),
  );
});
