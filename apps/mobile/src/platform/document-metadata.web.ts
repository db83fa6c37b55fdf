const APP_NAME = "Daybranch";

export function setDocumentTitle(screenTitle: string): void {
  document.title = screenTitle ? `${screenTitle} · ${APP_NAME}` : APP_NAME;
}

export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function setDocumentThemeColor(color: string): void {
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((element) => element.setAttribute("content", color));
}
