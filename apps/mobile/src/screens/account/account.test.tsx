import { screen } from "@testing-library/react-native";

import { spyOnDialogs } from "@/test/dialog";
import { renderApp } from "@/test/render-app";

test("an unchanged address is not reported as changed", async () => {
  const { user, pressButton } = await renderApp({
    route: "/settings/email",
    user: { emailConfirmed: false },
  });

  await user.paste(await screen.findByLabelText("Current password"), "correct horse");
  await pressButton("Save");

  expect(await screen.findByText("That's already your e-mail.")).toBeOnTheScreen();
});

test("a deletion is confirmed on screen", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, server, pressButton } = await renderApp({ route: "/settings/delete-account" });
  server.setRoute("POST /account/delete", () => undefined);

  await user.paste(await screen.findByLabelText("Current password"), "correct horse");
  await pressButton(/^Delete/);
  await pressDialogButton("Delete");

  expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
});
