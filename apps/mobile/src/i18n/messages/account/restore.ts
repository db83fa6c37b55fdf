import { defineMessages } from "@/i18n/messages/define-messages";

export const restore = defineMessages({
  en: {
    title: "The server was restored from a backup",
    offerBanner: {
      one: "Server restored — 1 item to send back",
      other: "Server restored — %{count} items to send back",
    },
    offerMessage: {
      one: "This device has 1 item that is missing or older on the server. Send it back to keep it.",
      other:
        "This device has %{count} items that are missing or older on the server. Send them back to keep them.",
    },
    missingBanner: {
      one: "Server restored — 1 item is missing",
      other: "Server restored — %{count} items are missing",
    },
    missingMessage: "Some items were not in the backup, and this device can't send them back.",
    rowNotice: "Not on the server",
    uploadNotice: "It wasn't in the server's backup.",
    sendBack: "Send back",
    sendAll: "Send all back",
    discardAll: "Discard all",
    discardItem: "Discard %{name}",
    discardTitle: { one: "Discard 1 item?", other: "Discard %{count} items?" },
    discardMessage:
      "This device may have the only copy. Your unsent edits to missing items are discarded too.",
    offerSection: "On this device",
    states: { create: "missing on the server", update: "newer here", delete: "deleted here" },
    missingSection: "Can't be sent back from here",
    missingHint:
      "A teammate's tasks, comments and hours return when they send them back. Add files and teams again, and check your password, e-mail address and plan.",
    dismiss: "Dismiss",
    kinds: {
      tasks: "Teammate's task",
      comments: "Teammate's comment",
      sharedTimeEntries: "Teammate's logged time",
      fileVersions: "File, version %{version}",
      teams: "Team",
      teamMembers: "Team member",
      calendarSubscriptions: "Calendar subscription",
    },
  },
  de: {
    title: "Der Server wurde aus einer Sicherung wiederhergestellt",
    offerBanner: {
      one: "Server wiederhergestellt – 1 Eintrag zurücksenden",
      other: "Server wiederhergestellt – %{count} Einträge zurücksenden",
    },
    offerMessage: {
      one: "Dieses Gerät hat 1 Eintrag, der auf dem Server fehlt oder älter ist. Sende ihn zurück, um ihn zu behalten.",
      other:
        "Dieses Gerät hat %{count} Einträge, die auf dem Server fehlen oder älter sind. Sende sie zurück, um sie zu behalten.",
    },
    missingBanner: {
      one: "Server wiederhergestellt – 1 Eintrag fehlt",
      other: "Server wiederhergestellt – %{count} Einträge fehlen",
    },
    missingMessage:
      "Manches war nicht in der Sicherung und lässt sich von diesem Gerät nicht zurücksenden.",
    rowNotice: "Nicht auf dem Server",
    uploadNotice: "Die Datei war nicht in der Sicherung des Servers.",
    sendBack: "Zurücksenden",
    sendAll: "Alle zurücksenden",
    discardAll: "Alle verwerfen",
    discardItem: "%{name} verwerfen",
    discardTitle: { one: "1 Eintrag verwerfen?", other: "%{count} Einträge verwerfen?" },
    discardMessage:
      "Dieses Gerät hat vielleicht die einzige Kopie. Auch deine ungesendeten Änderungen an fehlenden Einträgen werden verworfen.",
    offerSection: "Auf diesem Gerät",
    states: { create: "fehlt auf dem Server", update: "hier neuer", delete: "hier gelöscht" },
    missingSection: "Von hier nicht zurücksendbar",
    missingHint:
      "Aufgaben, Kommentare und Stunden anderer kehren zurück, sobald sie diese zurücksenden. Lege Dateien und Teams neu an und prüfe Passwort, E-Mail-Adresse und Tarif.",
    dismiss: "Ausblenden",
    kinds: {
      tasks: "Aufgabe aus dem Team",
      comments: "Kommentar aus dem Team",
      sharedTimeEntries: "Erfasste Zeit aus dem Team",
      fileVersions: "Datei, Version %{version}",
      teams: "Team",
      teamMembers: "Teammitglied",
      calendarSubscriptions: "Kalenderabo",
    },
  },
  es: {
    title: "El servidor se restauró desde una copia de seguridad",
    offerBanner: {
      one: "Servidor restaurado: 1 elemento por reenviar",
      other: "Servidor restaurado: %{count} elementos por reenviar",
    },
    offerMessage: {
      one: "Este dispositivo tiene 1 elemento que falta o es más antiguo en el servidor. Reenvíalo para conservarlo.",
      other:
        "Este dispositivo tiene %{count} elementos que faltan o son más antiguos en el servidor. Reenvíalos para conservarlos.",
    },
    missingBanner: {
      one: "Servidor restaurado: falta 1 elemento",
      other: "Servidor restaurado: faltan %{count} elementos",
    },
    missingMessage:
      "Algunos elementos no estaban en la copia y este dispositivo no puede reenviarlos.",
    rowNotice: "No está en el servidor",
    uploadNotice: "No estaba en la copia del servidor.",
    sendBack: "Reenviar",
    sendAll: "Reenviar todo",
    discardAll: "Descartar todo",
    discardItem: "Descartar %{name}",
    discardTitle: { one: "¿Descartar 1 elemento?", other: "¿Descartar %{count} elementos?" },
    discardMessage:
      "Puede que este dispositivo tenga la única copia. También se descartan tus cambios sin enviar en los elementos que faltan.",
    offerSection: "En este dispositivo",
    states: {
      create: "falta en el servidor",
      update: "más reciente aquí",
      delete: "se eliminó aquí",
    },
    missingSection: "No se puede reenviar desde aquí",
    missingHint:
      "Las tareas, los comentarios y las horas de otras personas vuelven cuando ellas los reenvían. Añade de nuevo los archivos y los equipos, y revisa tu contraseña, tu correo y tu plan.",
    dismiss: "Ocultar",
    kinds: {
      tasks: "Tarea del equipo",
      comments: "Comentario del equipo",
      sharedTimeEntries: "Tiempo registrado del equipo",
      fileVersions: "Archivo, versión %{version}",
      teams: "Equipo",
      teamMembers: "Miembro del equipo",
      calendarSubscriptions: "Suscripción a calendario",
    },
  },
});
