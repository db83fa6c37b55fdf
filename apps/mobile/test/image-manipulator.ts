import { File, Paths } from "expo-file-system";

/** Writes the name of the format in place of an image. */
async function saveAsync({ format }: { format: string }) {
  const file = new File(Paths.cache, "ImageManipulator", `5B1C.${format}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(format);
  return { uri: file.uri };
}

export const imageManipulatorModule = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
};
