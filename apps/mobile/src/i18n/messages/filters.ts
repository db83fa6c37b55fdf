import { defineMessages } from "@/i18n/define-messages";

export const filters = defineMessages({
  en: {
    context: "Context",
    contact: "Contact",
    byContext: "Filter by context",
    includedIn: "Included in %{name}",
    role: "Role",
    roles: { any: "For or by them", for_them: "For them", by_them: "By them" },
    noContexts: "No contexts yet",
    noContextsMessage: "Contexts are folders for your tasks, such as Work or Home.",
    createContexts: "Create a context",
  },
  de: {
    context: "Kontext",
    contact: "Kontakt",
    byContext: "Nach Kontext filtern",
    includedIn: "In %{name} enthalten",
    role: "Rolle",
    roles: { any: "Beide Rollen", for_them: "Für diese Person", by_them: "Durch diese Person" },
    noContexts: "Noch keine Kontexte",
    noContextsMessage: "Kontexte sind Ordner für deine Aufgaben, etwa Arbeit oder Zuhause.",
    createContexts: "Kontext erstellen",
  },
  es: {
    context: "Contexto",
    contact: "Contacto",
    byContext: "Filtrar por contexto",
    includedIn: "Incluido en %{name}",
    role: "Rol",
    roles: { any: "Ambos roles", for_them: "Para esa persona", by_them: "Por esa persona" },
    noContexts: "Aún no hay contextos",
    noContextsMessage: "Los contextos son carpetas para tus tareas, como Trabajo o Casa.",
    createContexts: "Crear un contexto",
  },
});
