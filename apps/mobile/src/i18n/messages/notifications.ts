import { defineMessages } from "./define-messages";

export const notifications = defineMessages({
  en: {
    turnOn: "Turn on",
    openSettings: "Open settings",
    titles: {
      undetermined: "Turn on notifications",
      denied: "Notifications are off",
      unsupported: "This browser shows no notifications",
    },
    explanations: {
      undetermined: "Get your reminders, and hear when a teammate assigns you a task or comments.",
      denied:
        "To get reminders, allow notifications for Daybranch in your phone's settings. Messages still works without them.",
      deniedInBrowser:
        "To get reminders, select the icon beside the address bar, allow notifications and reload. Messages still works without them.",
      unsupported: "Use the Daybranch app to get reminders. Messages still works here.",
    },
  },
  de: {
    turnOn: "Einschalten",
    openSettings: "Einstellungen öffnen",
    titles: {
      undetermined: "Mitteilungen einschalten",
      denied: "Mitteilungen sind aus",
      unsupported: "Dieser Browser zeigt keine Mitteilungen",
    },
    explanations: {
      undetermined:
        "Erhalte deine Erinnerungen und erfahre von neuen Aufgaben und Kommentaren aus dem Team.",
      denied:
        "Erlaube Daybranch in den Einstellungen deines Handys Mitteilungen, um Erinnerungen zu erhalten. Nachrichten siehst du auch so.",
      deniedInBrowser:
        "Wähle das Symbol neben der Adressleiste, erlaube Benachrichtigungen und lade neu, um Erinnerungen zu erhalten. Nachrichten siehst du auch so.",
      unsupported:
        "Erinnerungen erhältst du in der Daybranch-App. Nachrichten siehst du auch hier.",
    },
  },
  es: {
    turnOn: "Activar",
    openSettings: "Abrir ajustes",
    titles: {
      undetermined: "Activa las notificaciones",
      denied: "Las notificaciones están desactivadas",
      unsupported: "Este navegador no muestra notificaciones",
    },
    explanations: {
      undetermined:
        "Recibe tus recordatorios y entérate cuando alguien te asigne una tarea o comente.",
      denied:
        "Para recibir recordatorios, permite las notificaciones de Daybranch en los ajustes del teléfono. Mensajes funciona sin ellas.",
      deniedInBrowser:
        "Para recibir recordatorios, elige el icono junto a la barra de direcciones, permite las notificaciones y recarga. Mensajes funciona sin ellas.",
      unsupported:
        "Usa la app de Daybranch para recibir recordatorios. Mensajes también funciona aquí.",
    },
  },
});
