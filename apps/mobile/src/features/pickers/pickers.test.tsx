import { screen } from "@testing-library/react-native";

import { buildContact, buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";
import { openTaskAttribute } from "@/test/task-detail";

test("Enter creates the typed contact when nothing matches", async () => {
  const task = buildTask();
  const { user } = await renderApp({ route: `/task/${task.id}`, tasks: [task] });
  await openTaskAttribute(user, "Contact");

  await user.type(screen.getByRole("searchbox"), "Tom", { submitEditing: true });

  expect(await screen.findByText("For Tom")).toBeOnTheScreen();
});

test("the contact filter does not offer to create a contact", async () => {
  const { user } = await renderApp({
    route: "/tasks",
    contacts: [buildContact({ name: "Marta" })],
  });
  await user.press(screen.getByLabelText("Contact"));

  await user.paste(screen.getByRole("searchbox"), "Tom");

  expect(screen.getByText("Nothing matches “Tom”")).toBeOnTheScreen();
  expect(screen.queryByText("Create “Tom”")).not.toBeOnTheScreen();
});
