// A phone app has no document: the system takes its name and colors from the app config.

/** Names the browser's tab and history entry. */
export function setDocumentTitle(_screenTitle: string): void {}

/** Tells screen readers and spell checkers the language of the page. */
export function setDocumentLanguage(_language: string): void {}

/** Colors the browser's toolbar, or the title bar of the installed web version. */
export function setDocumentThemeColor(_color: string): void {}
