import { defineMessages } from "@/i18n/messages/define-messages";

export const reminders = defineMessages({
  en: {
    taskChannel: "Task reminders",
    eventChannel: "Event reminders",
    done: "Done",
    snooze: "Snooze",
    snoozed: "Snoozed for %{minutes} minutes",
    outdated: "That reminder no longer applies",
    due: "Due: %{date}",
    exact: {
      title: "Reminders on time",
      allowed: "On. Android delivers them to the minute.",
      denied: "Off. They may arrive up to an hour late.",
      promptTitle: "Get your reminders on time?",
      promptMessage:
        "Android may deliver them up to an hour late unless you allow “Alarms & reminders”.",
    },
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
    exact: {
      title: "Pünktliche Erinnerungen",
      allowed: "An. Android zeigt sie auf die Minute genau.",
      denied: "Aus. Sie können bis zu eine Stunde später kommen.",
      promptTitle: "Erinnerungen pünktlich erhalten?",
      promptMessage:
        "Android zeigt sie bis zu eine Stunde später, solange du „Wecker und Erinnerungen“ nicht erlaubst.",
    },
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
    exact: {
      title: "Recordatorios puntuales",
      allowed: "Activados. Android los muestra al minuto.",
      denied: "Desactivados. Pueden llegar hasta una hora tarde.",
      promptTitle: "¿Recibir los recordatorios a tiempo?",
      promptMessage:
        "Android puede mostrarlos hasta una hora tarde si no permites «Alarmas y recordatorios».",
    },
    permissionTitle: "¿Recibir recordatorios en este dispositivo?",
    permissionMessage:
      "Tienes un recordatorio pendiente. Daybranch necesita las notificaciones para mostrarlo.",
  },
});
