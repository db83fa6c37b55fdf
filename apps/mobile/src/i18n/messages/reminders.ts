import { defineMessages } from "./define-messages";

export const reminders = defineMessages({
  en: {
    taskChannel: "Task reminders",
    eventChannel: "Event reminders",
    done: "Done",
    snooze: "Snooze",
    snoozed: "Snoozed for %{minutes} minutes",
    outdated: "That reminder no longer applies",
    due: "Due: %{date}",
    permissionTitle: "Get your reminders on this device?",
    permissionMessage: "You have a reminder coming up. Daybranch needs notifications to show it.",
  },
  de: {
    taskChannel: "Erinnerungen an Aufgaben",
    eventChannel: "Erinnerungen an Termine",
    done: "Erledigt",
    snooze: "Später erinnern",
    snoozed: "Neue Erinnerung in %{minutes} Minuten",
    outdated: "Diese Erinnerung gilt nicht mehr",
    due: "Fällig: %{date}",
    permissionTitle: "Erinnerungen auf diesem Gerät erhalten?",
    permissionMessage:
      "Eine Erinnerung steht an. Daybranch braucht Mitteilungen, um sie zu zeigen.",
  },
  es: {
    taskChannel: "Recordatorios de tareas",
    eventChannel: "Recordatorios de eventos",
    done: "Hecho",
    snooze: "Posponer",
    snoozed: "Pospuesto %{minutes} minutos",
    outdated: "Ese recordatorio ya no está vigente",
    due: "Vence: %{date}",
    permissionTitle: "¿Recibir recordatorios en este dispositivo?",
    permissionMessage:
      "Tienes un recordatorio pendiente. Daybranch necesita las notificaciones para mostrarlo.",
  },
});
