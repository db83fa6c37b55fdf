import { defineMessages } from "./define-messages";

export const links = defineMessages({
  en: {
    captions: { share: "Shared to Daybranch", link: "From a link" },
    files: { one: "%{name}", other: "%{count} files" },
    added: { one: "Task added", other: "%{count} tasks added" },
    open: "Open",
    signInFirst: "Sign in to continue.",
    unreadable: "Couldn't read what you shared. Attach a file from its task instead.",
  },
  de: {
    captions: { share: "Mit Daybranch geteilt", link: "Aus einem Link" },
    files: { one: "%{name}", other: "%{count} Dateien" },
    added: { one: "Aufgabe angelegt", other: "%{count} Aufgaben angelegt" },
    open: "Öffnen",
    signInFirst: "Melde dich an, um fortzufahren.",
    unreadable:
      "Der geteilte Inhalt ließ sich nicht lesen. Hänge Dateien direkt in der Aufgabe an.",
  },
  es: {
    captions: { share: "Compartido con Daybranch", link: "Desde un enlace" },
    files: { one: "%{name}", other: "%{count} archivos" },
    added: { one: "Tarea añadida", other: "%{count} tareas añadidas" },
    open: "Abrir",
    signInFirst: "Inicia sesión para continuar.",
    unreadable: "No se pudo leer lo que compartiste. Adjunta los archivos desde la tarea.",
  },
});
