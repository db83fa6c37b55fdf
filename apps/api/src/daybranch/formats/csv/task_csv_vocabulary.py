"""The headings and cell values that a task CSV may use, in English, German and Spanish."""

from daybranch.formats.keywords import index_by_keyword
from daybranch.models.task import ContactRole, RepeatFrom

_ALIASES = {
    "id": "task id, uid",
    "parent id": "parent task id, parent, parent task, übergeordnete aufgabe, tarea principal",
    "title": "task, task name, task title, name, subject, summary, to do, item, "
    "titel, aufgabe, betreff, título, tarea, asunto, nombre",
    "notes": "note, description, details, notizen, notiz, beschreibung, notas, descripción",
    "context": "project, projects, list, list name, folder, category, "
    "kontext, projekt, liste, kategorie, contexto, proyecto, lista, categoría",
    "priority": "prio, priorität, prioridad",
    "due date": "due, due on, due at, deadline, date, fällig, fällig am, fälligkeit, "
    "fälligkeitsdatum, datum, vencimiento, fecha de vencimiento, fecha límite, fecha",
    "start date": "start, startdatum, beginnt am, inicio, fecha de inicio",
    "status": "done, completed, is done, is completed, state, "
    "erledigt, estado, completada, completado, hecho",
    "percent done": "percent complete, progress, fortschritt, progreso",
    "completed at": "completed on, completed date, date completed, completion date, erledigt am",
    "repeat": "recurrence, recurrence rule, rrule, wiederholung, repetición",
    "defer until": "defer until date, defer date",
    "someday": "is someday",
}
_COLUMNS_WITHOUT_ALIASES = (
    "scheduled start",
    "scheduled end",
    "repeat from",
    "repeat state",
    "time zone",
    "estimated minutes",
    "reminder at",
    "reminder minutes before",
    "contact id",
    "contact role",
)
ALIASES_BY_COLUMN = _ALIASES | dict.fromkeys(_COLUMNS_WITHOUT_ALIASES, "")

PRIORITIES = index_by_keyword(
    {
        1: "1, p1, urgent, highest, critical, dringend, sehr hoch, urgente, muy alta",
        2: "2, p2, high, hoch, alta",
        3: "3, p3, medium, mittel, media",
        4: "4, p4, none, low, normal, keine, niedrig, ninguna, baja",
    }
)
BOOLEANS = index_by_keyword(
    {
        True: "true, yes, y, 1, x, ✓, ✔, ✅, wahr, ja, verdadero, sí",
        False: "false, no, n, 0, falsch, nein, falso",
    }
)
IS_DONE_BY_STATUS = BOOLEANS | index_by_keyword(
    {
        True: "done, completed, complete, closed, finished, erledigt, fertig, abgeschlossen, "
        "hecho, hecha, completado, completada, terminado, terminada, finalizado, finalizada",
        False: "open, assigned, accepted, declined, to do, not started, in progress, pending, "
        "needs action, offen, nicht begonnen, in bearbeitung, abierta, pendiente, en curso, "
        "en progreso, no comenzada",
    }
)
DONE_STATUSES = {name for name, is_done in IS_DONE_BY_STATUS.items() if is_done} - BOOLEANS.keys()
CANCELLED_STATUSES = {"cancelled", "canceled", "abandoned", "abgebrochen", "cancelado", "cancelada"}
REPEAT_ORIGINS = index_by_keyword({origin: origin.value for origin in RepeatFrom})
ROLES = index_by_keyword({role: role.value for role in ContactRole})
