// Runs before the first paint, so that a theme other than the system's does not start with a flash.
// src/platform/color-scheme.web.ts stores the value.
document.documentElement.style.colorScheme = localStorage.getItem("daybranch:color-scheme") ?? "";
