import { screen } from "@testing-library/react-native";

import { buildContact, buildTask } from "@/test/builders";
import { renderApp } from "@/test/render-app";
import { selectSegment } from "@/test/segmented-switch";

test("each tab of a contact lists its one task", async () => {
  const contact = buildContact({ name: "Bea" });
  const tasks = [
    buildTask({ title: "Send the offer", contactId: contact.id, contactRole: "for_them" }),
    buildTask({ title: "Sign the contract", contactId: contact.id, contactRole: "by_them" }),
  ];
  const { user } = await renderApp({ route: "/contacts", contacts: [contact], tasks });

  await user.press(await screen.findByText("Bea"));
  expect(await screen.findByTestId("task-title")).toHaveTextContent("Send the offer");

  selectSegment("For me · 1");
  expect(screen.getByTestId("task-title")).toHaveTextContent("Sign the contract");
});
