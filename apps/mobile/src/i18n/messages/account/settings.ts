import { defineMessages } from "@/i18n/messages/define-messages";

export const settings = defineMessages({
  en: {
    sections: {
      display: "Display",
      time: "Date and time",
      notifications: "Notifications",
      data: "Your data",
    },
    nameTitle: "Your name",
    language: "Language",
    theme: "Theme",
    themes: {
      system: "Automatic",
      light: "Light",
      dark: "Dark",
    },
    timeZone: {
      title: "Time zone",
      search: "Search for a city or country",
      noResultsMessage: "Try the country or a larger city nearby.",
      current: "Your time zone",
      device: "This device's time zone",
      all: "All time zones",
      offerTitle: "Switch to %{city} time?",
      offerMessage: "This device is in a new time zone. Daybranch still shows %{accountCity} time.",
      offerConfirm: "Switch",
    },
    firstDayOfWeek: "Week starts on",
    timeFormat: "Time format",
    timeFormats: {
      "12h": "12 hours",
      "24h": "24 hours",
    },
    workingDays: {
      title: "Working days",
      hint: "Upcoming measures these days against your working hours.",
    },
    workingHours: {
      title: "Working hours",
      hint: "Daybranch plans your tasks within these hours.",
      start: "Start",
      end: "End",
    },
    defaultReminder: "Default reminder",
    notifyReminders: {
      title: "Reminders",
      hint: "For your tasks and events",
    },
    notifyAssignments: {
      title: "Assignments",
      hint: "Assigned, accepted, declined or done",
    },
    notifyComments: {
      title: "Comments",
      hint: "On tasks you share",
    },
    notifyTeam: {
      title: "Team",
      hint: "Invitations and new colleagues",
    },
    notifyByEmail: {
      title: "E-mail me what I miss",
      hint: "Unread assignments and comments",
    },
    export: "Export and calendar feed",
  },
  de: {
    sections: {
      display: "Darstellung",
      time: "Datum und Uhrzeit",
      notifications: "Mitteilungen",
      data: "Deine Daten",
    },
    nameTitle: "Dein Name",
    language: "Sprache",
    theme: "Design",
    themes: {
      system: "Automatisch",
      light: "Hell",
      dark: "Dunkel",
    },
    timeZone: {
      title: "Zeitzone",
      search: "Stadt oder Land suchen",
      noResultsMessage: "Versuche den englischen Namen oder eine größere Stadt in der Nähe.",
      current: "Deine Zeitzone",
      device: "Zeitzone dieses Geräts",
      all: "Alle Zeitzonen",
      offerTitle: "Zur Zeitzone %{city} wechseln?",
      offerMessage:
        "Dieses Gerät ist in einer neuen Zeitzone. Daybranch zeigt noch die Zeit von %{accountCity}.",
      offerConfirm: "Wechseln",
    },
    firstDayOfWeek: "Wochenbeginn",
    timeFormat: "Zeitformat",
    timeFormats: {
      "12h": "12 Stunden",
      "24h": "24 Stunden",
    },
    workingDays: {
      title: "Arbeitstage",
      hint: "„Demnächst“ vergleicht diese Tage mit deiner Arbeitszeit.",
    },
    workingHours: {
      title: "Arbeitszeit",
      hint: "Daybranch plant deine Aufgaben innerhalb dieser Zeit.",
      start: "Beginn",
      end: "Ende",
    },
    defaultReminder: "Standard-Erinnerung",
    notifyReminders: {
      title: "Erinnerungen",
      hint: "Für deine Aufgaben und Termine",
    },
    notifyAssignments: {
      title: "Zuweisungen",
      hint: "Zugewiesen, angenommen, abgelehnt oder erledigt",
    },
    notifyComments: {
      title: "Kommentare",
      hint: "Zu gemeinsamen Aufgaben",
    },
    notifyTeam: {
      title: "Team",
      hint: "Einladungen und neue Mitglieder",
    },
    notifyByEmail: {
      title: "Verpasstes per E-Mail",
      hint: "Ungelesene Zuweisungen und Kommentare",
    },
    export: "Export und Kalender-Abo",
  },
  es: {
    sections: {
      display: "Pantalla",
      time: "Fecha y hora",
      notifications: "Notificaciones",
      data: "Tus datos",
    },
    nameTitle: "Tu nombre",
    language: "Idioma",
    theme: "Tema",
    themes: {
      system: "Automático",
      light: "Claro",
      dark: "Oscuro",
    },
    timeZone: {
      title: "Zona horaria",
      search: "Buscar ciudad o país",
      noResultsMessage: "Prueba con el nombre en inglés o con una ciudad grande cercana.",
      current: "Tu zona horaria",
      device: "Zona horaria de este dispositivo",
      all: "Todas las zonas horarias",
      offerTitle: "¿Cambiar a la hora de %{city}?",
      offerMessage:
        "Este dispositivo está en otra zona horaria. Daybranch aún muestra la hora de %{accountCity}.",
      offerConfirm: "Cambiar",
    },
    firstDayOfWeek: "Inicio de semana",
    timeFormat: "Formato de hora",
    timeFormats: {
      "12h": "12 horas",
      "24h": "24 horas",
    },
    workingDays: {
      title: "Días laborables",
      hint: "«Próximas» compara estos días con tu horario laboral.",
    },
    workingHours: {
      title: "Horario laboral",
      hint: "Daybranch planifica tus tareas dentro de este horario.",
      start: "Inicio",
      end: "Fin",
    },
    defaultReminder: "Aviso por defecto",
    notifyReminders: {
      title: "Recordatorios",
      hint: "De tus tareas y eventos",
    },
    notifyAssignments: {
      title: "Asignaciones",
      hint: "Asignadas, aceptadas, rechazadas o hechas",
    },
    notifyComments: {
      title: "Comentarios",
      hint: "En las tareas que compartes",
    },
    notifyTeam: {
      title: "Equipo",
      hint: "Invitaciones y nuevos compañeros",
    },
    notifyByEmail: {
      title: "Avisarme por correo",
      hint: "Asignaciones y comentarios sin leer",
    },
    export: "Exportación y suscripción al calendario",
  },
});
