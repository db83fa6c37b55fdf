import { defineMessages } from "./define-messages";

export const importSources = defineMessages({
  en: {
    todoist: {
      name: "Todoist",
      summary: "Projects, subtasks and comments",
      step1: "Open a project on the Todoist website.",
      step2:
        "In the project's menu, choose Export as CSV. On a paid plan, Backups in Settings has all projects in one file.",
      step3: "Choose the file here. Projects and sections become contexts.",
    },
    ticktick: {
      name: "TickTick",
      summary: "Lists, checklists and finished tasks",
      step1: "Open Settings on the TickTick website.",
      step2: "Find the backup section and generate a backup.",
      step3: "Choose the file here. Lists become contexts, and checklist items become subtasks.",
    },
    googleCalendar: {
      name: "Google Calendar",
      summary: "Events from all your calendars",
      step1: "Open Settings on the Google Calendar website.",
      step2: "Under Import & export, choose Export.",
      step3: "Choose the ZIP file here. There's no need to unpack it.",
    },
    otherCalendar: {
      name: "Apple Calendar or Outlook",
      summary: "Events and to-dos from any .ics file",
      step1: "Select a calendar in the app on your computer.",
      step2:
        "In the File menu, choose Export in Apple Calendar or Save Calendar in Outlook. In Outlook, include the whole calendar with full details.",
      step3: "Choose the .ics file here.",
    },
    contacts: {
      name: "Contacts",
      summary: "From iPhone, Android or Google",
      step1: "Open your contacts app.",
      step2:
        "On an iPhone, touch and hold a list and choose Export. Elsewhere, look for Export and pick vCard.",
      step3: "Choose the .vcf file here. Addresses and birthdays go into the notes.",
    },
    spreadsheet: {
      name: "Spreadsheet",
      summary: "A task list saved as CSV",
      step1: "Put one task in each row, in a column headed Title.",
      step2:
        "If you like, add Notes, Due date, Priority, Context and Status. For subtasks, add ID and Parent ID.",
      step3: "Save it as “CSV UTF-8” and choose the file here.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "An export from another account",
      step1: "In the other account, open Settings and export everything.",
      step2: "Choose the ZIP file here to add its tasks, events and contacts.",
      step3:
        "If it's over 20 MB, unpack it and import contacts.vcf, tasks.csv and calendar.ics, in that order.",
    },
  },
  de: {
    todoist: {
      name: "Todoist",
      summary: "Projekte, Unteraufgaben und Kommentare",
      step1: "Öffne ein Projekt auf der Todoist-Website.",
      step2:
        "Wähle im Projektmenü den Export als CSV. Mit einem Bezahltarif bekommst du alle Projekte als Backup in den Einstellungen.",
      step3: "Wähle die Datei hier aus. Projekte und Abschnitte werden zu Kontexten.",
    },
    ticktick: {
      name: "TickTick",
      summary: "Listen, Checklisten und erledigte Aufgaben",
      step1: "Öffne die Einstellungen auf der TickTick-Website.",
      step2: "Erstelle im Bereich für Backups eine Sicherung.",
      step3: "Wähle die Datei hier aus. Listen werden zu Kontexten, Checklisten zu Unteraufgaben.",
    },
    googleCalendar: {
      name: "Google Kalender",
      summary: "Termine aus all deinen Kalendern",
      step1: "Öffne die Einstellungen auf der Website von Google Kalender.",
      step2: "Wähle unter Importieren & Exportieren die Option Exportieren.",
      step3: "Wähle die ZIP-Datei hier aus. Entpacken musst du sie nicht.",
    },
    otherCalendar: {
      name: "Apple Kalender oder Outlook",
      summary: "Termine und Aufgaben aus .ics-Dateien",
      step1: "Wähle in der App auf deinem Computer einen Kalender aus.",
      step2:
        "Wähle in Apple Kalender unter Ablage Exportieren, in Outlook unter Datei Kalender speichern. Nimm in Outlook den gesamten Kalender mit allen Details.",
      step3: "Wähle die .ics-Datei hier aus.",
    },
    contacts: {
      name: "Kontakte",
      summary: "Von iPhone, Android oder Google",
      step1: "Öffne deine Kontakte-App.",
      step2:
        "Halte auf dem iPhone eine Liste gedrückt und wähle Exportieren. Suche sonst nach Exportieren und wähle vCard.",
      step3: "Wähle die .vcf-Datei hier aus. Adressen und Geburtstage kommen in die Notizen.",
    },
    spreadsheet: {
      name: "Tabelle",
      summary: "Eine Aufgabenliste als CSV",
      step1: "Trage pro Zeile eine Aufgabe in eine Spalte namens Titel ein.",
      step2:
        "Ergänze nach Bedarf Notizen, Fällig am, Priorität, Kontext und Status, für Unteraufgaben auch ID und Parent ID.",
      step3: "Speichere die Tabelle als „CSV UTF-8“ und wähle die Datei hier aus.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "Ein Export aus einem anderen Konto",
      step1: "Öffne im anderen Konto die Einstellungen und exportiere alles.",
      step2: "Wähle die ZIP-Datei hier aus, um Aufgaben, Termine und Kontakte zu übernehmen.",
      step3:
        "Ist sie größer als 20 MB, entpacke sie und importiere nacheinander contacts.vcf, tasks.csv und calendar.ics.",
    },
  },
  es: {
    todoist: {
      name: "Todoist",
      summary: "Proyectos, subtareas y comentarios",
      step1: "Abre un proyecto en la web de Todoist.",
      step2:
        "En el menú del proyecto, elige exportar como CSV. Con un plan de pago, la copia de seguridad de Configuración incluye todos los proyectos.",
      step3: "Elige el archivo aquí. Los proyectos y las secciones pasan a ser contextos.",
    },
    ticktick: {
      name: "TickTick",
      summary: "Listas, subtareas y tareas completadas",
      step1: "Abre los ajustes en la web de TickTick.",
      step2: "Busca la sección de copias de seguridad y genera una.",
      step3:
        "Elige el archivo aquí. Las listas pasan a ser contextos, y las listas de control, subtareas.",
    },
    googleCalendar: {
      name: "Google Calendar",
      summary: "Eventos de todos tus calendarios",
      step1: "Abre la configuración en la web de Google Calendar.",
      step2: "En Importar y exportar, elige Exportar.",
      step3: "Elige el archivo ZIP aquí. No hace falta descomprimirlo.",
    },
    otherCalendar: {
      name: "Calendario de Apple u Outlook",
      summary: "Eventos y tareas de cualquier archivo .ics",
      step1: "Selecciona un calendario en la app de tu ordenador.",
      step2:
        "En el menú Archivo, elige Exportar en Calendario o Guardar calendario en Outlook. En Outlook, incluye todo el calendario con todos los detalles.",
      step3: "Elige el archivo .ics aquí.",
    },
    contacts: {
      name: "Contactos",
      summary: "De iPhone, Android o Google",
      step1: "Abre tu app de contactos.",
      step2:
        "En un iPhone, mantén pulsada una lista y elige Exportar. En otros casos, busca Exportar y elige vCard.",
      step3: "Elige el archivo .vcf aquí. Las direcciones y los cumpleaños van a las notas.",
    },
    spreadsheet: {
      name: "Hoja de cálculo",
      summary: "Una lista de tareas en CSV",
      step1: "Escribe una tarea por fila, en una columna llamada Título.",
      step2:
        "Si quieres, añade Notas, Fecha límite, Prioridad, Contexto y Estado. Para subtareas, añade ID y Tarea principal.",
      step3: "Guárdala como «CSV UTF-8» y elige el archivo aquí.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "Una exportación de otra cuenta",
      step1: "En la otra cuenta, abre Ajustes y expórtalo todo.",
      step2: "Elige el archivo ZIP aquí para añadir sus tareas, eventos y contactos.",
      step3:
        "Si supera los 20 MB, descomprímelo e importa contacts.vcf, tasks.csv y calendar.ics, en ese orden.",
    },
  },
});
