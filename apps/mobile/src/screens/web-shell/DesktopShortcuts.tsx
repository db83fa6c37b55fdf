/** Keeps the imports of DesktopShortcuts.web.tsx out of the Android and iOS bundles. */
export function DesktopShortcuts(): null {
  return null;
}
