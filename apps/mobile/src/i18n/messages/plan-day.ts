import { defineMessages } from "./define-messages";

export const planDay = defineMessages({
  en: {
    title: "Plan my day",
    titleForDate: "Plan for %{date}",
    ofFreeTime: "of %{duration} free",
    overflowCount: { one: "1 task doesn't fit", other: "%{count} tasks don't fit" },
    sections: { overflow: "No gap is long enough", skipped: "Left out" },
    skipTask: "Leave out %{title}",
    includeTask: "Include %{title}",
    editEstimate: "%{title}, %{duration}. Change estimate",
    apply: { one: "Schedule 1 task", other: "Schedule %{count} tasks" },
    applied: { one: "1 task scheduled", other: "%{count} tasks scheduled" },
    planTomorrow: "Plan tomorrow",
    planNextDay: "Plan the next day",
    empty: {
      title: "Nothing to plan",
      message: "No due or overdue task is waiting for a time.",
      action: "Add a task",
    },
    noTime: {
      title: "No free time left",
      message: {
        one: "1 task doesn't fit into your working hours, %{start} to %{end}.",
        other: "%{count} tasks don't fit into your working hours, %{start} to %{end}.",
      },
    },
  },
  de: {
    title: "Tag planen",
    titleForDate: "Plan für %{date}",
    ofFreeTime: "von %{duration} frei",
    overflowCount: { one: "1 Aufgabe passt nicht", other: "%{count} Aufgaben passen nicht" },
    sections: { overflow: "Keine Lücke ist lang genug", skipped: "Ausgelassen" },
    skipTask: "%{title} auslassen",
    includeTask: "%{title} aufnehmen",
    editEstimate: "%{title}, %{duration}. Schätzung ändern",
    apply: { one: "1 Aufgabe einplanen", other: "%{count} Aufgaben einplanen" },
    applied: { one: "1 Aufgabe eingeplant", other: "%{count} Aufgaben eingeplant" },
    planTomorrow: "Für morgen planen",
    planNextDay: "Nächsten Tag planen",
    empty: {
      title: "Nichts zu planen",
      message: "Keine fällige oder überfällige Aufgabe wartet auf eine Uhrzeit.",
      action: "Aufgabe hinzufügen",
    },
    noTime: {
      title: "Keine freie Zeit mehr",
      message: {
        one: "1 Aufgabe passt nicht in deine Arbeitszeit von %{start} bis %{end}.",
        other: "%{count} Aufgaben passen nicht in deine Arbeitszeit von %{start} bis %{end}.",
      },
    },
  },
  es: {
    title: "Planificar mi día",
    titleForDate: "Plan para el %{date}",
    ofFreeTime: "de %{duration} libres",
    overflowCount: { one: "1 tarea no cabe", other: "%{count} tareas no caben" },
    sections: { overflow: "Ningún hueco es suficiente", skipped: "Omitidas" },
    skipTask: "Omitir %{title}",
    includeTask: "Incluir %{title}",
    editEstimate: "%{title}, %{duration}. Cambiar estimación",
    apply: { one: "Programar 1 tarea", other: "Programar %{count} tareas" },
    applied: { one: "1 tarea programada", other: "%{count} tareas programadas" },
    planTomorrow: "Planificar mañana",
    planNextDay: "Planificar el día siguiente",
    empty: {
      title: "Nada que planificar",
      message: "Ninguna tarea atrasada o de este día espera una hora.",
      action: "Añadir una tarea",
    },
    noTime: {
      title: "No queda tiempo libre",
      message: {
        one: "1 tarea no cabe en tu horario laboral, de %{start} a %{end}.",
        other: "%{count} tareas no caben en tu horario laboral, de %{start} a %{end}.",
      },
    },
  },
});
