import { fireEvent, screen } from "@testing-library/react-native";
import * as Localization from "expo-localization";
import { Linking } from "react-native";

import { USER_ID } from "@/test/builders";
import { pickDateTime } from "@/test/date-time-field";
import { spyOnDialogs } from "@/test/dialog";
import { advanceTime, renderApp } from "@/test/render-app";

function setDeviceZone(timeZone: string) {
  jest
    .spyOn(Localization, "getCalendars")
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: true, firstWeekday: null }]);
}

beforeEach(() => setDeviceZone("Europe/Berlin"));

test("choosing a language translates the app at once", async () => {
  const { user } = await renderApp({ route: "/settings" });

  await user.press(await screen.findByText("Language"));
  await user.press(await screen.findByText("Deutsch"));

  expect(await screen.findByText("Zeitzone")).toBeOnTheScreen();
});

test("a time zone is found by a city in it", async () => {
  const { user, server } = await renderApp({ route: "/settings/time-zone" });

  await user.paste(await screen.findByRole("searchbox"), "mumbai");
  await user.press(await screen.findByText("Kolkata"));
  await advanceTime(0);

  expect(server.getRow("users", USER_ID)?.timeZone).toBe("Asia/Kolkata");
});

test("offers to switch when the device's time zone has changed", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { server, unmount } = await renderApp({ route: "/settings" });
  unmount();

  setDeviceZone("Asia/Tokyo");
  await renderApp({ route: "/settings", server });
  await pressDialogButton("Switch");
  await advanceTime(0);

  expect(server.getRow("users", USER_ID)?.timeZone).toBe("Asia/Tokyo");
});

test("working hours cannot end before they start", async () => {
  const { user } = await renderApp({ route: "/settings" });
  await user.press(await screen.findByText("Working hours"));

  await pickDateTime("End time", "2027-01-12T08:00:00.000Z");

  expect(screen.getByText("The end must be after the start.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a notification toggle is saved to the account", async () => {
  const { server } = await renderApp({ route: "/settings" });

  fireEvent(await screen.findByRole("switch", { name: "Comments" }), "valueChange", false);
  await advanceTime(0);

  expect(server.getRow("users", USER_ID)?.notifyComments).toBe(false);
});

test("links to the operator's privacy policy", async () => {
  const services = { privacyPolicyUrl: "https://example.com/privacy" };
  const { user } = await renderApp({ route: "/settings", services });

  await user.press(screen.getByRole("link", { name: "Privacy policy" }));

  expect(Linking.openURL).toHaveBeenCalledWith(services.privacyPolicyUrl);
});
