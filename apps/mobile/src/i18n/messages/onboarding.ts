import { defineMessages } from "./define-messages";

export const onboarding = defineMessages({
  en: {
    welcome: {
      name: "Welcome",
      title: "Give every task\na time",
      message: "Break work into steps, drag them into your day, and see where the time went.",
      start: "Get started",
      sampleEvent: "Team stand-up",
      sampleTask: "Book the train to Lyon",
    },
    setup: {
      title: "Make Daybranch yours",
      message: "Tap the contexts to sort your tasks into.",
      dismiss: "Hide these first steps",
      contexts: { work: "Work", home: "Home", errands: "Errands", family: "Family" },
      add: "Add the context %{name}",
      calendars: "Calendars",
      import: "Import",
      tips: "Tips",
    },
  },
  de: {
    welcome: {
      name: "Willkommen",
      title: "Gib jeder Aufgabe ihre\u00a0Zeit",
      message:
        "Teile Arbeit in Schritte, zieh sie in deinen Tag und sieh, wo die Zeit geblieben ist.",
      start: "Loslegen",
      sampleEvent: "Teambesprechung",
      sampleTask: "Zug nach Lyon buchen",
    },
    setup: {
      title: "Richte Daybranch ein",
      message: "Wähle Kontexte für deine Aufgaben.",
      dismiss: "Erste Schritte ausblenden",
      contexts: { work: "Arbeit", home: "Zuhause", errands: "Besorgungen", family: "Familie" },
      add: "Kontext %{name} hinzufügen",
      calendars: "Kalender",
      import: "Import",
      tips: "Tipps",
    },
  },
  es: {
    welcome: {
      name: "Bienvenida",
      title: "Dale a cada tarea su\u00a0momento",
      message: "Divide el trabajo en pasos, arrástralos a tu día y mira en qué se fue el tiempo.",
      start: "Empezar",
      sampleEvent: "Reunión de equipo",
      sampleTask: "Reservar el tren a Lyon",
    },
    setup: {
      title: "Haz tuyo Daybranch",
      message: "Elige contextos para tus tareas.",
      dismiss: "Ocultar los primeros pasos",
      contexts: { work: "Trabajo", home: "Casa", errands: "Recados", family: "Familia" },
      add: "Añadir el contexto %{name}",
      calendars: "Calendarios",
      import: "Importar",
      tips: "Consejos",
    },
  },
});
