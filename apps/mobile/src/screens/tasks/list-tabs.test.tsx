import { screen } from "@testing-library/react-native";

import { buildContact, buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";
import { listTaskTitles } from "@/test/task-list";

test.each([
  ["Inbox", ["Idea"]],
  ["Next", ["Idea", "Invoice"]],
  ["Waiting", ["Quote"]],
  ["Someday", ["Italian"]],
])("the %s tab shows only its own tasks", async (listName, expectedTitles) => {
  const dueDate = "2027-01-05";
  const { user } = await renderApp({
    route: "/tasks",
    contacts: [buildContact({ id: "marta" })],
    tasks: [
      buildTask({ title: "Idea", sortOrder: 1 }),
      buildTask({ title: "Invoice", sortOrder: 2, dueDate }),
      buildTask({ title: "Quote", contactId: "marta", contactRole: "by_them", dueDate }),
      buildTask({ title: "Italian", isSomeday: true }),
      buildTask({ title: "Tax return", deferUntilDate: "2099-01-01" }),
    ],
  });

  await user.press(await screen.findByRole("tab", { name: new RegExp(`^${listName}`) }));

  expect(listTaskTitles()).toEqual(expectedTitles);
});
