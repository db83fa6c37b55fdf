"""Translates the labels that an import writes into notes."""

_LANGUAGES = ("de", "es")
_TRANSLATIONS = {
    "Address": ("Adresse", "Dirección"),
    "Anniversary": ("Jahrestag", "Aniversario"),
    "Archived": ("Archiviert", "Archivada"),
    "Assignee": ("Zuständig", "Responsable"),
    "Attachment": ("Anhang", "Adjunto"),
    "Attendees": ("Teilnehmende", "Asistentes"),
    "Billable": ("Abrechenbar", "Facturable"),
    "Birthday": ("Geburtstag", "Cumpleaños"),
    "Cancelled": ("Abgebrochen", "Cancelada"),
    "Comment": ("Kommentar", "Comentario"),
    "Completed": ("Erledigt", "Completada"),
    "Context": ("Kontext", "Contexto"),
    "Date": ("Datum", "Fecha"),
    "Due time": ("Fällig um", "Hora límite"),
    "Duration": ("Dauer", "Duración"),
    "E-mail": ("E-Mail", "Correo"),
    "End": ("Ende", "Fin"),
    "Link": ("Link", "Enlace"),
    "Location": ("Ort", "Lugar"),
    "Messaging": ("Messenger", "Mensajería"),
    "Nickname": ("Spitzname", "Apodo"),
    "Organization": ("Organisation", "Organización"),
    "Organizer": ("Organisiert von", "Organiza"),
    "Other": ("Sonstiges", "Otros"),
    "Person": ("Person", "Persona"),
    "Phone": ("Telefon", "Teléfono"),
    "Position": ("Position", "Cargo"),
    "Priority": ("Priorität", "Prioridad"),
    "Progress": ("Fortschritt", "Progreso"),
    "Project": ("Projekt", "Proyecto"),
    "Related": ("Beziehung", "Relación"),
    "Reminder": ("Erinnerung", "Recordatorio"),
    "Repeat": ("Wiederholung", "Repetición"),
    "Status": ("Status", "Estado"),
    "Tags": ("Schlagwörter", "Etiquetas"),
    "Task": ("Aufgabe", "Tarea"),
    "Tentative": ("Unter Vorbehalt", "Provisional"),
    "Title": ("Titel", "Título"),
    "Untitled": ("Ohne Titel", "Sin título"),
    "cell": ("mobil", "móvil"),
    "home": ("privat", "casa"),
    "work": ("Arbeit", "trabajo"),
}


def translate_label(label: str, language: str) -> str:
    """Returns `label` unchanged if it has no translation in `language`."""
    if language not in _LANGUAGES or label not in _TRANSLATIONS:
        return label
    return _TRANSLATIONS[label][_LANGUAGES.index(language)]
