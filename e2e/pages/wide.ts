import type { Page } from "@playwright/test";

export function getSidebarLink(page: Page, name: string) {
  return page.getByRole("navigation", { name: "Sidebar" }).getByRole("link", { name });
}

export function getTaskPane(page: Page) {
  return page.getByRole("complementary", { name: "Task details" });
}

export function getPaneTitle(page: Page) {
  return getTaskPane(page).getByRole("textbox", { name: "Title" });
}
