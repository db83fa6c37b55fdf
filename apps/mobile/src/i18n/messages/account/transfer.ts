import { defineMessages } from "@/i18n/messages/define-messages";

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
      missing: {
        title: {
          one: "1 file is missing on the server",
          other: "%{count} files are missing on the server",
        },
        message: "The export has your other files. If you have a copy, upload it again.",
      },
      pendingUploads: {
        one: "1 file isn't uploaded yet",
        other: "%{count} files aren't uploaded yet",
      },
      unsavedChanges: {
        one: "1 change isn't synced yet",
        other: "%{count} changes aren't synced yet",
      },
      onlyOnDevice: "The export leaves out what is only on this device.",
      fileVersion: "%{name} · v%{version}",
      moreFiles: "And %{number} more",
      unchecked: {
        title: "Your files couldn't be checked",
        message: "If any are missing, missing-files.txt in the ZIP file lists them.",
      },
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
      missing: {
        title: {
          one: "1 Datei fehlt auf dem Server",
          other: "%{count} Dateien fehlen auf dem Server",
        },
        message:
          "Der Export enthält deine übrigen Dateien. Falls du eine Kopie hast, lade sie erneut hoch.",
      },
      pendingUploads: {
        one: "1 Datei ist noch nicht hochgeladen",
        other: "%{count} Dateien sind noch nicht hochgeladen",
      },
      unsavedChanges: {
        one: "1 Änderung ist noch nicht synchronisiert",
        other: "%{count} Änderungen sind noch nicht synchronisiert",
      },
      onlyOnDevice: "Was nur auf diesem Gerät liegt, fehlt im Export.",
      fileVersion: "%{name} · v%{version}",
      moreFiles: "Und %{number} weitere",
      unchecked: {
        title: "Deine Dateien konnten nicht geprüft werden",
        message: "Falls welche fehlen, stehen sie in der ZIP-Datei in missing-files.txt.",
      },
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
      missing: {
        title: {
          one: "Falta 1 archivo en el servidor",
          other: "Faltan %{count} archivos en el servidor",
        },
        message: "La exportación incluye tus demás archivos. Si tienes una copia, súbela de nuevo.",
      },
      pendingUploads: {
        one: "1 archivo aún no se ha subido",
        other: "%{count} archivos aún no se han subido",
      },
      unsavedChanges: {
        one: "1 cambio aún no se ha sincronizado",
        other: "%{count} cambios aún no se han sincronizado",
      },
      onlyOnDevice: "La exportación no incluye lo que solo está en este dispositivo.",
      fileVersion: "%{name} · v%{version}",
      moreFiles: "Y %{number} más",
      unchecked: {
        title: "No se pudieron comprobar tus archivos",
        message: "Si falta alguno, aparece en missing-files.txt, dentro del archivo ZIP.",
      },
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
