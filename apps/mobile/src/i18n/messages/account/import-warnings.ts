import { defineMessages } from "@/i18n/messages/define-messages";

export const importWarnings = defineMessages({
  en: {
    several_people: {
      title: "Hours of several people",
      explanation:
        "All of them will count as your own, with the person's name in each note. To import only yours, filter the report by your name and export it again.",
    },
    event_removed: {
      title: "Events removed",
      explanation:
        "The file cancels or replaces these events from an earlier import. Events that you've edited stay.",
    },
    newer_export: {
      title: "Made by a newer Daybranch",
      explanation:
        "This server leaves out details that it doesn't know yet. To keep them, have it updated before you import.",
    },
    row_invalid: {
      title: "Damaged items left out",
      explanation:
        "Each of these has a value that Daybranch can't store. Check them in the other account and export again.",
    },
    file_missing: {
      title: "Missing files left out",
      explanation: "The ZIP file doesn't contain these files or versions.",
    },
    foreign_row: {
      title: "Other people's items left out",
      explanation:
        "Your teammates' tasks, comments and files stay with them. The time you logged on their tasks comes along.",
    },
    subscription_skipped: {
      title: "Subscribed calendars left out",
      explanation:
        "An export never holds their private addresses. Add them again under Calendars in Settings.",
    },
    assignment_removed: {
      title: "Tasks no longer assigned",
      explanation: "These come back to you. Assign them again once your team is here.",
    },
    currency_differs: {
      title: "Rates in another currency",
      explanation:
        "This account keeps its own currency, and the hourly rates aren't converted. Check them after the import.",
    },
    task_in_trash: {
      title: "Tasks already in Trash",
      explanation: "These aren't added again. You can restore them from Trash.",
    },
    file_skipped: {
      title: "Files or sheets left out",
      explanation: "These can't be read as tasks, events, contacts or hours.",
    },
    item_unreadable: {
      title: "Entries without a time left out",
      explanation: "These have no start that can be read, or no length.",
    },
    item_unsupported: {
      title: "Other entries left out",
      explanation: "These entries aren't tasks, events or contacts.",
    },
    title_missing: {
      title: "Rows without a title left out",
      explanation: "Give these rows a title and import the file again to add them.",
    },
    cancelled_event: {
      title: "Cancelled events left out",
      explanation: "The file marks these events as cancelled.",
    },
    past_occurrences_skipped: {
      title: "Old repeats left out",
      explanation: "These series are very long, so they start on the date shown.",
    },
    line_unreadable: {
      title: "Damaged details left out",
      explanation: "One detail of each can't be read. The rest is imported.",
    },
    attachment_skipped: {
      title: "Photos and attachments left out",
      explanation: "These are imported without their photo or attachment.",
    },
    notes_truncated: {
      title: "Long notes cut short",
      explanation: "Notes hold up to 20,000 characters. The rest is left out.",
    },
    text_truncated: {
      title: "Long text moved to notes",
      explanation: "A title or another field is shortened. The full text is in the notes.",
    },
    invalid_value: {
      title: "Unclear values moved to notes",
      explanation: "These values don't fit their field, so they're kept in the notes.",
    },
    reference_not_found: {
      title: "Linked items not found",
      explanation: "These are imported without their link to a parent task, task or contact.",
    },
    recurrence_unsupported: {
      title: "Imported without repeating",
      explanation: "Daybranch can't follow these repeat rules. Each rule is kept in the notes.",
    },
    series_expanded: {
      title: "Series added as single events",
      explanation:
        "These series can't be kept as one repeating event. Each repeat is added separately, up to the date shown.",
    },
    reminders_skipped: {
      title: "Extra reminders left out",
      explanation: "A task or event has one reminder. The first one that applies is kept.",
    },
    cancelled_task: {
      title: "Cancelled tasks marked done",
      explanation: "Their notes say that they were cancelled.",
    },
    time_zone_assumed: {
      title: "Unknown time zones",
      explanation: "These times are read as local time.",
    },
    date_day_first: {
      title: "Dates read as day, then month",
      explanation:
        "If that's wrong, write the dates with the month's name and choose the file again.",
    },
    date_month_first: {
      title: "Dates read as month, then day",
      explanation:
        "If that's wrong, write the dates with the month's name and choose the file again.",
    },
    contact_merged: {
      title: "Contacts merged",
      explanation:
        "Each has the same name as another contact, and a phone or e-mail in common. Missing details are added, and none are removed.",
    },
    updated: {
      title: "Updated from this file",
      explanation:
        "These differ from your last import. Whatever you've edited in Daybranch stays as it is.",
    },
    duplicate: {
      title: "Already in Daybranch",
      explanation: "You already have these, so they aren't added again.",
    },
    date_inferred: {
      title: "Dates worked out",
      explanation:
        "The file doesn't give these dates in full. Words such as “tomorrow” count from today.",
    },
  },
  de: {
    several_people: {
      title: "Zeiten mehrerer Personen",
      explanation:
        "Alle zählen als deine eigenen, mit dem Namen der Person in der Notiz. Willst du nur deine, filtere den Bericht nach deinem Namen und exportiere ihn erneut.",
    },
    event_removed: {
      title: "Entfernte Termine",
      explanation:
        "Die Datei sagt diese früher importierten Termine ab oder ersetzt sie. Von dir bearbeitete Termine bleiben.",
    },
    newer_export: {
      title: "Von einem neueren Daybranch erstellt",
      explanation:
        "Dieser Server lässt Angaben aus, die er noch nicht kennt. Um sie zu behalten, lass ihn vor dem Import aktualisieren.",
    },
    row_invalid: {
      title: "Beschädigte Einträge ausgelassen",
      explanation:
        "Jeder davon hat einen Wert, den Daybranch nicht speichern kann. Prüfe sie im anderen Konto und exportiere erneut.",
    },
    file_missing: {
      title: "Fehlende Dateien ausgelassen",
      explanation: "Diese Dateien oder Versionen fehlen in der ZIP-Datei.",
    },
    foreign_row: {
      title: "Einträge anderer ausgelassen",
      explanation:
        "Aufgaben, Kommentare und Dateien deiner Teammitglieder bleiben bei ihnen. Deine Zeiten zu ihren Aufgaben kommen mit.",
    },
    subscription_skipped: {
      title: "Abonnierte Kalender ausgelassen",
      explanation:
        "Ein Export enthält ihre privaten Adressen nie. Füge sie in den Einstellungen unter Kalender erneut hinzu.",
    },
    assignment_removed: {
      title: "Aufgaben nicht mehr zugewiesen",
      explanation: "Sie liegen wieder bei dir. Weise sie erneut zu, sobald dein Team hier ist.",
    },
    currency_differs: {
      title: "Stundensätze in anderer Währung",
      explanation:
        "Dieses Konto behält seine Währung, und die Stundensätze werden nicht umgerechnet. Prüfe sie nach dem Import.",
    },
    task_in_trash: {
      title: "Aufgaben schon im Papierkorb",
      explanation:
        "Sie werden nicht erneut angelegt. Du kannst sie aus dem Papierkorb wiederherstellen.",
    },
    file_skipped: {
      title: "Dateien oder Blätter ausgelassen",
      explanation: "Sie lassen sich nicht als Aufgaben, Termine, Kontakte oder Zeiten lesen.",
    },
    item_unreadable: {
      title: "Einträge ohne Zeit ausgelassen",
      explanation: "Diesen Einträgen fehlt ein lesbarer Beginn oder die Dauer.",
    },
    item_unsupported: {
      title: "Andere Einträge ausgelassen",
      explanation: "Diese Einträge sind keine Aufgaben, Termine oder Kontakte.",
    },
    title_missing: {
      title: "Zeilen ohne Titel ausgelassen",
      explanation: "Gib diesen Zeilen einen Titel und importiere die Datei erneut.",
    },
    cancelled_event: {
      title: "Abgesagte Termine ausgelassen",
      explanation: "Diese Termine sind in der Datei als abgesagt markiert.",
    },
    past_occurrences_skipped: {
      title: "Alte Wiederholungen ausgelassen",
      explanation: "Diese Serien sind sehr lang und beginnen deshalb am genannten Datum.",
    },
    line_unreadable: {
      title: "Beschädigte Angaben ausgelassen",
      explanation: "Jeweils eine Angabe ist nicht lesbar. Der Rest wird importiert.",
    },
    attachment_skipped: {
      title: "Fotos und Anhänge ausgelassen",
      explanation: "Diese Einträge werden ohne Foto oder Anhang importiert.",
    },
    notes_truncated: {
      title: "Lange Notizen gekürzt",
      explanation: "Notizen fassen bis zu 20.000 Zeichen. Der Rest entfällt.",
    },
    text_truncated: {
      title: "Langer Text in Notizen verschoben",
      explanation: "Ein Titel oder anderes Feld wird gekürzt. Der ganze Text steht in den Notizen.",
    },
    invalid_value: {
      title: "Unklare Werte in Notizen verschoben",
      explanation: "Diese Werte passen nicht in ihr Feld und stehen deshalb in den Notizen.",
    },
    reference_not_found: {
      title: "Verknüpfungen nicht gefunden",
      explanation:
        "Diese Einträge werden ohne ihre Verknüpfung zu einer Aufgabe oder einem Kontakt importiert.",
    },
    recurrence_unsupported: {
      title: "Ohne Wiederholung importiert",
      explanation:
        "Daybranch kennt diese Wiederholungen nicht. Die Regel steht jeweils in den Notizen.",
    },
    series_expanded: {
      title: "Serien als Einzeltermine übernommen",
      explanation:
        "Diese Serien lassen sich nicht als Serientermin speichern. Jede Wiederholung wird einzeln angelegt, bis zum genannten Datum.",
    },
    reminders_skipped: {
      title: "Weitere Erinnerungen ausgelassen",
      explanation:
        "Aufgaben und Termine haben eine Erinnerung. Die erste passende bleibt erhalten.",
    },
    cancelled_task: {
      title: "Abgebrochene Aufgaben als erledigt markiert",
      explanation: "In ihren Notizen steht, dass sie abgebrochen wurden.",
    },
    time_zone_assumed: {
      title: "Unbekannte Zeitzonen",
      explanation: "Diese Uhrzeiten werden als Ortszeit gelesen.",
    },
    date_day_first: {
      title: "Datum als Tag, dann Monat gelesen",
      explanation: "Stimmt das nicht, schreibe die Monatsnamen aus und wähle die Datei erneut aus.",
    },
    date_month_first: {
      title: "Datum als Monat, dann Tag gelesen",
      explanation: "Stimmt das nicht, schreibe die Monatsnamen aus und wähle die Datei erneut aus.",
    },
    contact_merged: {
      title: "Kontakte zusammengeführt",
      explanation:
        "Name und Telefon oder E-Mail stimmen mit einem anderen Kontakt überein. Fehlende Angaben kommen hinzu, keine wird entfernt.",
    },
    updated: {
      title: "Aus der Datei aktualisiert",
      explanation:
        "Diese Einträge weichen vom letzten Import ab. Was du in Daybranch bearbeitet hast, bleibt unverändert.",
    },
    duplicate: {
      title: "Schon in Daybranch",
      explanation: "Diese Einträge hast du schon, sie werden nicht noch einmal angelegt.",
    },
    date_inferred: {
      title: "Datum berechnet",
      explanation:
        "Die Datei nennt das Datum nicht vollständig. Wörter wie „morgen“ zählen ab heute.",
    },
  },
  es: {
    several_people: {
      title: "Horas de varias personas",
      explanation:
        "Todas contarán como tuyas, con el nombre de la persona en cada nota. Para importar solo las tuyas, filtra el informe por tu nombre y vuelve a exportarlo.",
    },
    event_removed: {
      title: "Eventos eliminados",
      explanation:
        "El archivo cancela o sustituye estos eventos de una importación anterior. Los que hayas editado se conservan.",
    },
    newer_export: {
      title: "Creado con un Daybranch más reciente",
      explanation:
        "Este servidor omite los datos que aún no conoce. Para conservarlos, pide que lo actualicen antes de importar.",
    },
    row_invalid: {
      title: "Elementos dañados omitidos",
      explanation:
        "Cada uno tiene un valor que Daybranch no puede guardar. Revísalos en la otra cuenta y vuelve a exportar.",
    },
    file_missing: {
      title: "Archivos ausentes omitidos",
      explanation: "El ZIP no contiene estos archivos o versiones.",
    },
    foreign_row: {
      title: "Elementos de otras personas omitidos",
      explanation:
        "Las tareas, comentarios y archivos de tu equipo no se copian. El tiempo que registraste en sus tareas, sí.",
    },
    subscription_skipped: {
      title: "Calendarios suscritos omitidos",
      explanation:
        "Una exportación nunca incluye sus direcciones privadas. Vuelve a añadirlos en Ajustes, en Calendarios.",
    },
    assignment_removed: {
      title: "Tareas que quedan sin asignar",
      explanation: "Vuelven a ti. Asígnalas de nuevo cuando tu equipo esté aquí.",
    },
    currency_differs: {
      title: "Tarifas en otra moneda",
      explanation:
        "Esta cuenta conserva su moneda y las tarifas no se convierten. Revísalas después de importar.",
    },
    task_in_trash: {
      title: "Tareas que ya están en la papelera",
      explanation: "No se añaden de nuevo. Puedes restaurarlas desde la papelera.",
    },
    file_skipped: {
      title: "Archivos u hojas omitidos",
      explanation: "No se pueden leer como tareas, eventos, contactos ni horas.",
    },
    item_unreadable: {
      title: "Entradas sin hora omitidas",
      explanation: "Les falta un inicio legible o la duración.",
    },
    item_unsupported: {
      title: "Otras entradas omitidas",
      explanation: "Estas entradas no son tareas, eventos ni contactos.",
    },
    title_missing: {
      title: "Filas sin título omitidas",
      explanation: "Ponles un título y vuelve a importar el archivo para añadirlas.",
    },
    cancelled_event: {
      title: "Eventos cancelados omitidos",
      explanation: "El archivo marca estos eventos como cancelados.",
    },
    past_occurrences_skipped: {
      title: "Repeticiones antiguas omitidas",
      explanation: "Estas series son muy largas, así que empiezan en la fecha indicada.",
    },
    line_unreadable: {
      title: "Datos dañados omitidos",
      explanation: "Hay un dato ilegible en cada uno. El resto se importa.",
    },
    attachment_skipped: {
      title: "Fotos y adjuntos omitidos",
      explanation: "Se importan sin su foto o adjunto.",
    },
    notes_truncated: {
      title: "Notas largas recortadas",
      explanation: "Las notas admiten hasta 20.000 caracteres. El resto se omite.",
    },
    text_truncated: {
      title: "Texto largo movido a las notas",
      explanation: "Se acorta un título u otro campo. El texto completo está en las notas.",
    },
    invalid_value: {
      title: "Valores dudosos movidos a las notas",
      explanation: "Estos valores no encajan en su campo y se guardan en las notas.",
    },
    reference_not_found: {
      title: "Vínculos no encontrados",
      explanation: "Se importan sin su vínculo con una tarea o un contacto.",
    },
    recurrence_unsupported: {
      title: "Importados sin repetición",
      explanation: "Daybranch no admite estas repeticiones. Cada regla se guarda en las notas.",
    },
    series_expanded: {
      title: "Series añadidas como eventos sueltos",
      explanation:
        "Estas series no se pueden guardar como un evento periódico. Cada repetición se añade por separado hasta la fecha indicada.",
    },
    reminders_skipped: {
      title: "Recordatorios extra omitidos",
      explanation: "Cada tarea o evento tiene un recordatorio. Se conserva el primero aplicable.",
    },
    cancelled_task: {
      title: "Tareas canceladas marcadas como hechas",
      explanation: "Sus notas indican que se cancelaron.",
    },
    time_zone_assumed: {
      title: "Zonas horarias desconocidas",
      explanation: "Estas horas se leen como hora local.",
    },
    date_day_first: {
      title: "Fechas leídas como día y mes",
      explanation:
        "Si no es así, escribe las fechas con el nombre del mes y vuelve a elegir el archivo.",
    },
    date_month_first: {
      title: "Fechas leídas como mes y día",
      explanation:
        "Si no es así, escribe las fechas con el nombre del mes y vuelve a elegir el archivo.",
    },
    contact_merged: {
      title: "Contactos combinados",
      explanation:
        "Coinciden con otro contacto en el nombre y en un teléfono o correo. Se añaden los datos que faltan y no se quita ninguno.",
    },
    updated: {
      title: "Actualizados con este archivo",
      explanation:
        "Han cambiado desde tu última importación. Lo que hayas editado en Daybranch no cambia.",
    },
    duplicate: {
      title: "Ya están en Daybranch",
      explanation: "Ya los tienes, así que no se añaden de nuevo.",
    },
    date_inferred: {
      title: "Fechas deducidas",
      explanation:
        "El archivo no da estas fechas completas. Palabras como «mañana» cuentan desde hoy.",
    },
  },
});
