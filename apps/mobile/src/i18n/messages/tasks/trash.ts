import { defineMessages } from "@/i18n/messages/define-messages";

export const trash = defineMessages({
  en: {
    title: "Trash",
    retention: "Deleted tasks stay here for %{days} days.",
    empty: "Trash is empty",
    openTasks: "Go to Tasks",
    restore: "Restore",
    restoreTask: "Restore %{title}",
    restored: "Task restored",
    subtasks: { one: "1 subtask", other: "%{count} subtasks" },
    daysLeft: { one: "1 day left", other: "%{count} days left" },
  },
  de: {
    title: "Papierkorb",
    retention: "Gelöschte Aufgaben bleiben %{days} Tage hier.",
    empty: "Der Papierkorb ist leer",
    openTasks: "Zu den Aufgaben",
    restore: "Zurückholen",
    restoreTask: "%{title} zurückholen",
    restored: "Aufgabe wiederhergestellt",
    subtasks: { one: "1 Unteraufgabe", other: "%{count} Unteraufgaben" },
    daysLeft: { one: "Noch 1 Tag", other: "Noch %{count} Tage" },
  },
  es: {
    title: "Papelera",
    retention: "Las tareas eliminadas se guardan aquí %{days} días.",
    empty: "La papelera está vacía",
    openTasks: "Ir a Tareas",
    restore: "Restaurar",
    restoreTask: "Restaurar %{title}",
    restored: "Tarea restaurada",
    subtasks: { one: "1 subtarea", other: "%{count} subtareas" },
    daysLeft: { one: "Queda 1 día", other: "Quedan %{count} días" },
  },
});
