import { defineMessages } from "./define-messages";

export const more = defineMessages({
  en: {
    tabs: {
      workingDay: "Working Day",
      tasks: "Tasks",
      calendar: "Calendar",
      diary: "Diary",
      more: "More",
    },
    sections: {
      organize: "Organize",
      together: "Together",
      account: "Account",
    },
    rows: {
      contexts: "Contexts",
      contacts: "Contacts",
      files: "Files",
      review: "Weekly review",
      team: "Team",
      messages: "Messages",
      plan: "Plan",
      settings: "Settings",
      trash: "Trash",
    },
    tiers: {
      free: "Free",
      trial: "Trial",
      premium: "Premium",
    },
    openTasksOfLimit: "%{openCount}/%{limit} open tasks",
  },
  de: {
    tabs: {
      workingDay: "Arbeitstag",
      tasks: "Aufgaben",
      calendar: "Kalender",
      diary: "Tagebuch",
      more: "Mehr",
    },
    sections: {
      organize: "Organisieren",
      together: "Gemeinsam",
      account: "Konto",
    },
    rows: {
      contexts: "Kontexte",
      contacts: "Kontakte",
      files: "Dateien",
      review: "Wochenrückblick",
      team: "Team",
      messages: "Nachrichten",
      plan: "Tarif",
      settings: "Einstellungen",
      trash: "Papierkorb",
    },
    tiers: {
      free: "Free",
      trial: "Testmonat",
      premium: "Premium",
    },
    openTasksOfLimit: "%{openCount}/%{limit} offene Aufgaben",
  },
  es: {
    tabs: {
      workingDay: "Jornada",
      tasks: "Tareas",
      calendar: "Calendario",
      diary: "Diario",
      more: "Más",
    },
    sections: {
      organize: "Organizar",
      together: "En equipo",
      account: "Cuenta",
    },
    rows: {
      contexts: "Contextos",
      contacts: "Contactos",
      files: "Archivos",
      review: "Revisión semanal",
      team: "Equipo",
      messages: "Mensajes",
      plan: "Plan",
      settings: "Ajustes",
      trash: "Papelera",
    },
    tiers: {
      free: "Gratis",
      trial: "Prueba",
      premium: "Premium",
    },
    openTasksOfLimit: "%{openCount}/%{limit} tareas abiertas",
  },
});
