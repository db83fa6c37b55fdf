const APP_NAME = "Daybranch";

export function setDocumentTitle(screenTitle: string): void {
  document.title = screenTitle ? `${screenTitle} · ${APP_NAME}` : APP_NAME;
}

/** Sets the `language` that screen readers and spell checkers use. */
export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Sets the `color` of the browser's toolbar, or of the installed web version's title bar. */
export function setDocumentThemeColor(color: string): void {
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((element) => element.setAttribute("content", color));
}
