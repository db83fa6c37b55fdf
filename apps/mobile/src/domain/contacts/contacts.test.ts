import { buildActionContext, buildContact, buildTables, buildTask } from "@/test/builders";

import { createContact, editContact } from "./actions";
import { getContactUrl } from "./contact-links";
import { getContactSections } from "./contact-sections";
import { getContactTasks } from "./contact-tasks";

test("a new contact is trimmed and has no blank or repeated details", () => {
  const draft = {
    name: " Marta ",
    organization: " ",
    phones: ["1", " 1 ", ""],
    emails: [""],
    notes: "",
  };

  const [change] = createContact(buildActionContext(), draft);

  expect(change?.fields).toEqual({
    name: "Marta",
    organization: null,
    phones: ["1"],
    emails: [],
    notes: "",
  });
});

test("an edit writes only the changed fields", () => {
  const contact = buildContact({ phones: ["1"] });

  const [change] = editContact(contact, { ...contact, phones: ["1"], organization: "Acme" });

  expect(change?.fields).toEqual({ organization: "Acme" });
});

test("an edit without a difference writes nothing", () => {
  const contact = buildContact();

  expect(editContact(contact, contact)).toEqual([]);
});

test("sections ignore case and accents, and gather digits under #", () => {
  const { contacts } = buildTables({
    contacts: ["eva", "Ян", "Émile", "3M"].map((name) => buildContact({ name })),
  });

  const sections = getContactSections(contacts, "");

  expect(sections.map(({ key, data }) => [key, ...data.map(({ name }) => name)])).toEqual([
    ["#", "3M"],
    ["E", "Émile", "eva"],
    ["Я", "Ян"],
  ]);
});

test("a task without a role is listed under For them", () => {
  const task = buildTask({ contactId: "marta", contactRole: null });

  expect(getContactTasks(buildTables({ tasks: [task] }).tasks, "marta")).toEqual({
    for_them: [task],
    by_them: [],
  });
});

test.each([
  ["phones", "+49 (0) 30 5550-142", "tel:+49305550142"],
  ["phones", "*31# 555,2", "tel:*31%23555,2"],
  ["phones", "+1 (555) 010-2000 ext. 12", "tel:+15550102000,12"],
  ["phones", "555-0102x7", "tel:5550102,7"],
  ["phones", "+1-555-0102;ext=7", "tel:+15550102,7"],
  ["phones", "030 5550, Durchwahl 14", "tel:0305550,14"],
  ["phones", "Fax 030 5550", "tel:0305550"],
  ["emails", "q&a@example.com", "mailto:q%26a@example.com"],
] as const)("builds the URL for %s value %s", (kind, value, expected) => {
  expect(getContactUrl(kind, value)).toBe(expected);
});
