import { createPushService } from "@/services/push";
import { notificationCenter } from "@/test/notification-center";

import { FakePush } from "./fake-push";

test("records the result of each registration", async () => {
  const fake = new FakePush(createPushService());
  notificationCenter.permission = "denied";

  await fake.service.register();

  expect(fake.registrations).toEqual(["denied"]);
});

test("fires a local notification", async () => {
  await new FakePush(createPushService()).fireNotification("Title", "Body");

  expect(notificationCenter.listPresented()).toEqual([{ title: "Title", body: "Body" }]);
});
