import { defineMessages } from "./define-messages";

export const transfer = defineMessages({
  en: {
    importAction: "Import from another app",
    bytesOfTotal: "%{transferred} of %{total}",
    connectionNeeded: "This needs a connection",
    export: {
      title: "Export",
      offline: "You can export and change the calendar feed when you're back online.",
      heading: "All your data",
      subheading: "One ZIP file, on every plan",
      contents: {
        tables: "Tasks and diary as spreadsheets",
        calendar: "Calendar and contacts for other apps",
        files: "Every version of your files",
        json: "A complete copy as JSON",
      },
      start: "Export everything",
      running: "Exporting…",
    },
    feed: {
      heading: "Calendar feed",
      on: "On",
      off: "Off",
      description:
        "See your events and scheduled tasks in Apple Calendar, Google Calendar or Outlook.",
      create: "Create a private link",
      hint: "Anyone with this link can read your calendar, but can't change it. Other apps may take a few hours to show changes.",
      copy: "Copy link",
      copied: "Link copied",
      share: "Share link",
      subscribe: "Add to calendar app",
      noCalendarApp:
        "No app here can subscribe. Copy the link and add it on your calendar's website.",
      revoke: "Turn off the feed",
      revokeTitle: "Turn off the calendar feed?",
      revokeMessage:
        "This link will stop working everywhere. You can create a new one at any time.",
      revokeConfirm: "Turn off",
    },
  },
  de: {
    importAction: "Aus anderer App importieren",
    bytesOfTotal: "%{transferred} von %{total}",
    connectionNeeded: "Dafür brauchst du eine Verbindung",
    export: {
      title: "Exportieren",
      offline: "Sobald du online bist, kannst du exportieren und das Kalender-Abo ändern.",
      heading: "Alle deine Daten",
      subheading: "Eine ZIP-Datei, in jedem Tarif",
      contents: {
        tables: "Aufgaben und Tagebuch als Tabellen",
        calendar: "Kalender und Kontakte für andere Apps",
        files: "Jede Version deiner Dateien",
        json: "Eine vollständige Kopie als JSON",
      },
      start: "Alles exportieren",
      running: "Wird exportiert …",
    },
    feed: {
      heading: "Kalender-Abo",
      on: "An",
      off: "Aus",
      description:
        "Sieh deine Termine und eingeplanten Aufgaben in Apple Kalender, Google Kalender oder Outlook.",
      create: "Privaten Link erstellen",
      hint: "Wer diesen Link hat, kann deinen Kalender lesen, aber nicht ändern. Andere Apps zeigen Änderungen manchmal erst nach Stunden.",
      copy: "Link kopieren",
      copied: "Link kopiert",
      share: "Link teilen",
      subscribe: "In Kalender-App öffnen",
      noCalendarApp:
        "Keine passende App gefunden. Kopiere den Link und füge ihn auf der Website deines Kalenders hinzu.",
      revoke: "Abo ausschalten",
      revokeTitle: "Kalender-Abo ausschalten?",
      revokeMessage:
        "Dieser Link funktioniert dann nirgends mehr. Du kannst jederzeit einen neuen erstellen.",
      revokeConfirm: "Ausschalten",
    },
  },
  es: {
    importAction: "Importar de otra app",
    bytesOfTotal: "%{transferred} de %{total}",
    connectionNeeded: "Necesitas conexión",
    export: {
      title: "Exportar",
      offline: "Podrás exportar y gestionar la suscripción cuando vuelvas a tener conexión.",
      heading: "Todos tus datos",
      subheading: "Un archivo ZIP, en cualquier plan",
      contents: {
        tables: "Tareas y diario como hojas de cálculo",
        calendar: "Calendario y contactos para otras apps",
        files: "Todas las versiones de tus archivos",
        json: "Una copia completa en JSON",
      },
      start: "Exportar todo",
      running: "Exportando…",
    },
    feed: {
      heading: "Suscripción al calendario",
      on: "Activada",
      off: "Desactivada",
      description:
        "Consulta tus eventos y tareas programadas en Calendario de Apple, Google Calendar u Outlook.",
      create: "Crear un enlace privado",
      hint: "Quien tenga este enlace puede leer tu calendario, pero no cambiarlo. Otras apps pueden tardar unas horas en mostrar los cambios.",
      copy: "Copiar enlace",
      copied: "Enlace copiado",
      share: "Compartir enlace",
      subscribe: "Añadir a tu calendario",
      noCalendarApp:
        "Ninguna app puede suscribirse. Copia el enlace y añádelo en la web de tu calendario.",
      revoke: "Desactivar la suscripción",
      revokeTitle: "¿Desactivar la suscripción?",
      revokeMessage: "Este enlace dejará de funcionar. Puedes crear otro cuando quieras.",
      revokeConfirm: "Desactivar",
    },
  },
});
