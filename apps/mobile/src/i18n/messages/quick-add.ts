import { defineMessages } from "./define-messages";

export const quickAdd = defineMessages({
  en: {
    title: "New task",
    input: "Task title",
    placeholder: "e.g. Dentist Friday 3pm",
    submit: { one: "Save task", other: "Save %{count} tasks" },
    taskCount: { one: "1 task", other: "%{count} tasks, one for each line" },
    added: { one: "Added “%{title}”", other: "Added %{count} tasks" },
    titleMissing: "Add a title, or remove a chip to use its words as the title.",
    titleTooLong: "A title can have up to %{max} characters. This one has %{length}.",
  },
  de: {
    title: "Neue Aufgabe",
    input: "Titel der Aufgabe",
    placeholder: "z. B. Zahnarzt Freitag 15 Uhr",
    submit: { one: "Aufgabe speichern", other: "%{count} Aufgaben speichern" },
    taskCount: { one: "1 Aufgabe", other: "%{count} Aufgaben, eine pro Zeile" },
    added: { one: "Hinzugefügt: „%{title}“", other: "%{count} Aufgaben hinzugefügt" },
    titleMissing:
      "Gib einen Titel ein oder entferne eine Angabe, um ihre Wörter als Titel zu nutzen.",
    titleTooLong: "Ein Titel darf höchstens %{max} Zeichen haben. Dieser hat %{length}.",
  },
  es: {
    title: "Nueva tarea",
    input: "Título de la tarea",
    placeholder: "p. ej. Dentista el viernes 15:00",
    submit: { one: "Guardar tarea", other: "Guardar %{count} tareas" },
    taskCount: { one: "1 tarea", other: "%{count} tareas, una por línea" },
    added: { one: "Añadida: «%{title}»", other: "%{count} tareas añadidas" },
    titleMissing: "Escribe un título o quita una etiqueta para usar sus palabras como título.",
    titleTooLong: "Un título puede tener hasta %{max} caracteres. Este tiene %{length}.",
  },
});
