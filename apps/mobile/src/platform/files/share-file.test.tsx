import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { openCopy } from "./share-file";

async function openOnAndroid() {
  const storedFile = new File(Paths.cache, "version-1");
  storedFile.create({ overwrite: true });
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await openCopy(storedFile.uri, "Plan.pdf", "application/pdf").finally(platform.restore);
}

test("Android opens a file in its viewer", async () => {
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

  await openOnAndroid();

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    "android.intent.action.VIEW",
    expect.objectContaining({ type: "application/pdf", flags: 1 }),
  );
});

test("Android shares a file that no app can show", async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"));

  await openOnAndroid();

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Plan\.pdf$/);
});
