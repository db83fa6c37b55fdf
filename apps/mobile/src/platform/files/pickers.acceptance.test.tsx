import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { PermissionDeniedError } from "@/platform/permission-error";
import { fileStorage } from "@/platform/storage/file-storage";

import { pickDocuments } from "./pick-document";
import { pickPhotos, takePhoto } from "./pick-photo";

function buildResult(fileName: string, mimeType: string) {
  return {
    canceled: false,
    assets: [{ uri: "file:///cache/photo", fileName, mimeType, fileSize: 900 }],
  };
}

test("a HEIC photo becomes a JPEG", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult("IMG_1.HEIC", "image/heic"));

  expect((await pickPhotos())[0]).toMatchObject({
    name: "IMG_1.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 4,
  });
});

test("a screenshot keeps its format", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult("IMG_2.png", "image/png"));

  expect((await pickPhotos())[0]).toMatchObject({ uri: "file:///cache/photo", name: "IMG_2.png" });
});

test("a new photo gets a name in place of the camera's random one", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue(buildResult("9f1c-4b.jpeg", "image/jpeg"));

  expect(await takePhoto("Photo 10.15")).toMatchObject({ name: "Photo 10.15.jpeg" });
});

test("the camera does not open without permission", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(takePhoto("Photo")).rejects.toThrow(PermissionDeniedError);

  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("queueing a picked document leaves the user's original in place", async () => {
  const original = new File(Paths.document, "original.pdf");
  const pickerCopy = new File(Paths.cache, "copy.pdf");
  [original, pickerCopy].forEach((file) => file.create({ overwrite: true }));
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory = true }) => ({
    assets: [{ uri: (copyToCacheDirectory ? pickerCopy : original).uri, name: "Offer.pdf" }],
  }));

  await fileStorage.storeFile("downloads/queued", (await pickDocuments())[0].uri);

  expect(original.exists).toBe(true);
});
