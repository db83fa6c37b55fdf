import { USER_ID } from "@/test/builders";
import { MemoryStorage } from "@/test/memory-storage";

import { PreferenceStore } from "./preference-store";

test("opens with the other values when one cannot be read", async () => {
  const storage = new MemoryStorage();
  const store = await PreferenceStore.open(storage, USER_ID);
  await store.setValue("draft", "An oversized text");
  await store.setValue("view", "flat");
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Row too big for CursorWindow"));

  const reopenedStore = await PreferenceStore.open(storage, USER_ID);

  expect(reopenedStore.state.getState()).toEqual({ view: "flat" });
});
