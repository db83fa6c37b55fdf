import { defineMessages } from "@/i18n/messages/define-messages";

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
    microsoftToDo: {
      name: "Microsoft To Do or Outlook",
      summary: "Tasks, categories and reminders",
      step1:
        "Open classic Outlook on Windows with the account that you use in To Do. Each list is a folder under Tasks.",
      step2:
        "In the File menu, choose Open & Export, then Import/Export, and export a list as Comma Separated Values.",
      step3:
        "Name the file after the list, and choose it here. A task's category, or else its list, becomes its context.",
    },
    googleTasks: {
      name: "Google Tasks",
      summary: "Lists, subtasks and repeating tasks",
      step1: "Open takeout.google.com.",
      step2: "Choose Deselect all, tick Tasks and create the export.",
      step3: "Choose the ZIP file here. Lists become contexts.",
    },
    omnifocus: {
      name: "OmniFocus",
      summary: "Projects, actions and defer dates",
      step1: "Show all your projects in OmniFocus on your Mac.",
      step2: "In the File menu, choose Export and pick the CSV format.",
      step3:
        "Choose the file here. Projects become tasks with subtasks, and an action's first tag becomes its context.",
    },
    asana: {
      name: "Asana",
      summary: "Projects, sections and subtasks",
      step1: "Open a project on the Asana website.",
      step2: "In the menu beside the project's name, choose Export, then CSV.",
      step3: "Choose the file here. The project and its sections become contexts.",
    },
    trello: {
      name: "Trello",
      summary: "Cards, checklists and comments",
      step1: "Open a board on the Trello website.",
      step2:
        "In the board's menu, choose Print, export, and share, then Export as JSON. Save the page that opens.",
      step3: "Choose the file here. Lists become contexts, and archived cards are marked done.",
    },
    todoTxt: {
      name: "todo.txt",
      summary: "Priorities, projects and due dates",
      step1: "Find the folder in which your app keeps todo.txt.",
      step2: "Choose that file here. Projects become contexts.",
      step3: "For finished tasks, import done.txt too.",
    },
    toggl: {
      name: "Toggl Track",
      summary: "Hours by client and project",
      step1: "On the Toggl website, open Reports and choose Detailed.",
      step2: "Pick the dates, show the Client and Project columns, and export as CSV.",
      step3:
        "Choose the file here. The hours go into your diary, with clients and projects as contexts.",
    },
    clockify: {
      name: "Clockify",
      summary: "Hours by client and project",
      step1: "On the Clockify website, open Reports and choose Detailed.",
      step2: "Pick the dates, then choose Export and save as CSV or Excel.",
      step3:
        "Choose the file here. The hours go into your diary, with clients and projects as contexts.",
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
      name: "Phone contacts",
      summary: "From an iPhone or Android phone",
      step1: "Open your contacts app.",
      step2:
        "On an iPhone, touch and hold a list and choose Export. Elsewhere, look for Export and pick vCard.",
      step3: "Choose the .vcf file here. Addresses and birthdays go into the notes.",
    },
    googleContacts: {
      name: "Google Contacts",
      summary: "Names, phones and e-mail addresses",
      step1: "Open contacts.google.com.",
      step2: "Choose Export and pick Google CSV or vCard.",
      step3: "Choose the file here. Contacts that you already have are merged.",
    },
    outlookContacts: {
      name: "Outlook contacts",
      summary: "Names, phones and e-mail addresses",
      step1: "Open People in Outlook.",
      step2: "Under Manage contacts, choose Export contacts.",
      step3: "Choose the file here. Contacts that you already have are merged.",
    },
    spreadsheet: {
      name: "Spreadsheet",
      summary: "A task list in Excel or CSV",
      step1: "Put one task in each row, in a column headed Title.",
      step2:
        "If you like, add Notes, Due date, Priority, Context and Status. For subtasks, add ID and Parent ID.",
      step3: "Save it as an Excel workbook (.xlsx) or as “CSV UTF-8” and choose the file here.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "An export from another account or server",
      step1: "In the other account, open Settings and export everything.",
      step2:
        "Choose the ZIP file here. Everything you own comes along, including the diary, files and settings.",
      step3: "Afterwards, invite your team and add your subscribed calendars again.",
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
    microsoftToDo: {
      name: "Microsoft To Do oder Outlook",
      summary: "Aufgaben, Kategorien und Erinnerungen",
      step1:
        "Öffne das klassische Outlook unter Windows mit deinem To-Do-Konto. Jede Liste ist ein Ordner unter Aufgaben.",
      step2:
        "Wähle unter Datei Öffnen und Exportieren, dann Importieren/Exportieren, und exportiere eine Liste als durch Trennzeichen getrennte Werte.",
      step3:
        "Benenne die Datei nach der Liste und wähle sie hier aus. Die Kategorie einer Aufgabe, sonst ihre Liste, wird ihr Kontext.",
    },
    googleTasks: {
      name: "Google Tasks",
      summary: "Listen, Unteraufgaben und Serien",
      step1: "Öffne takeout.google.com.",
      step2: "Hebe die Auswahl auf, markiere Tasks und erstelle den Export.",
      step3: "Wähle die ZIP-Datei hier aus. Listen werden zu Kontexten.",
    },
    omnifocus: {
      name: "OmniFocus",
      summary: "Projekte, Aktionen und Startdaten",
      step1: "Zeige in OmniFocus auf dem Mac alle Projekte an.",
      step2: "Wähle unter Ablage Exportieren und als Format CSV.",
      step3:
        "Wähle die Datei hier aus. Projekte werden zu Aufgaben mit Unteraufgaben, das erste Tag wird zum Kontext.",
    },
    asana: {
      name: "Asana",
      summary: "Projekte und Unteraufgaben",
      step1: "Öffne ein Projekt auf der Asana-Website.",
      step2: "Wähle im Menü neben dem Projektnamen Exportieren und dann CSV.",
      step3: "Wähle die Datei hier aus. Projekt und Abschnitte werden zu Kontexten.",
    },
    trello: {
      name: "Trello",
      summary: "Karten, Checklisten und Kommentare",
      step1: "Öffne ein Board auf der Trello-Website.",
      step2:
        "Wähle im Board-Menü Drucken, exportieren und teilen, dann den Export als JSON. Speichere die Seite, die sich öffnet.",
      step3:
        "Wähle die Datei hier aus. Listen werden zu Kontexten, archivierte Karten gelten als erledigt.",
    },
    todoTxt: {
      name: "todo.txt",
      summary: "Prioritäten, Projekte und Fristen",
      step1: "Suche den Ordner, in dem deine App todo.txt ablegt.",
      step2: "Wähle diese Datei hier aus. Projekte werden zu Kontexten.",
      step3: "Importiere für erledigte Aufgaben auch done.txt.",
    },
    toggl: {
      name: "Toggl Track",
      summary: "Zeiten nach Kunde und Projekt",
      step1: "Öffne auf der Toggl-Website Reports und wähle Detailed.",
      step2:
        "Wähle den Zeitraum, blende die Spalten Client und Project ein und exportiere als CSV.",
      step3:
        "Wähle die Datei hier aus. Die Zeiten kommen ins Tagebuch, Kunden und Projekte werden zu Kontexten.",
    },
    clockify: {
      name: "Clockify",
      summary: "Zeiten nach Kunde und Projekt",
      step1: "Öffne auf der Clockify-Website Berichte und wähle Detailliert.",
      step2: "Wähle den Zeitraum und exportiere als CSV oder Excel.",
      step3:
        "Wähle die Datei hier aus. Die Zeiten kommen ins Tagebuch, Kunden und Projekte werden zu Kontexten.",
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
      name: "Kontakte vom Handy",
      summary: "Von iPhone oder Android",
      step1: "Öffne deine Kontakte-App.",
      step2:
        "Halte auf dem iPhone eine Liste gedrückt und wähle Exportieren. Suche sonst nach Exportieren und wähle vCard.",
      step3: "Wähle die .vcf-Datei hier aus. Adressen und Geburtstage kommen in die Notizen.",
    },
    googleContacts: {
      name: "Google Kontakte",
      summary: "Namen, Nummern und E-Mail",
      step1: "Öffne contacts.google.com.",
      step2: "Wähle Exportieren und dann Google CSV oder vCard.",
      step3: "Wähle die Datei hier aus. Vorhandene Kontakte werden zusammengeführt.",
    },
    outlookContacts: {
      name: "Outlook-Kontakte",
      summary: "Namen, Nummern und E-Mail",
      step1: "Öffne Personen in Outlook.",
      step2: "Wähle unter Kontakte verwalten die Option Kontakte exportieren.",
      step3: "Wähle die Datei hier aus. Vorhandene Kontakte werden zusammengeführt.",
    },
    spreadsheet: {
      name: "Tabelle",
      summary: "Eine Aufgabenliste als Excel oder CSV",
      step1: "Trage pro Zeile eine Aufgabe in eine Spalte namens Titel ein.",
      step2:
        "Ergänze nach Bedarf Notizen, Fällig am, Priorität, Kontext und Status, für Unteraufgaben auch ID und Parent ID.",
      step3:
        "Speichere die Tabelle als Excel-Arbeitsmappe (.xlsx) oder als „CSV UTF-8“ und wähle die Datei hier aus.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "Ein Export von einem anderen Konto oder Server",
      step1: "Öffne im anderen Konto die Einstellungen und exportiere alles.",
      step2:
        "Wähle die ZIP-Datei hier aus. Alles, was dir gehört, kommt mit, auch Tagebuch, Dateien und Einstellungen.",
      step3: "Lade danach dein Team ein und abonniere deine Kalender erneut.",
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
    microsoftToDo: {
      name: "Microsoft To Do u Outlook",
      summary: "Tareas, categorías y recordatorios",
      step1:
        "Abre el Outlook clásico en Windows con la cuenta que usas en To Do. Cada lista es una carpeta de Tareas.",
      step2:
        "En el menú Archivo, elige Abrir y exportar, luego Importar o exportar, y exporta una lista como valores separados por comas.",
      step3:
        "Ponle al archivo el nombre de la lista y elígelo aquí. La categoría de cada tarea, o si no su lista, será su contexto.",
    },
    googleTasks: {
      name: "Google Tasks",
      summary: "Listas, subtareas y tareas periódicas",
      step1: "Abre takeout.google.com.",
      step2: "Elige Desmarcar todo, marca Tasks y crea la exportación.",
      step3: "Elige el archivo ZIP aquí. Las listas pasan a ser contextos.",
    },
    omnifocus: {
      name: "OmniFocus",
      summary: "Proyectos, acciones y aplazamientos",
      step1: "Muestra todos tus proyectos en OmniFocus en tu Mac.",
      step2: "En el menú Archivo, elige Exportar y el formato CSV.",
      step3:
        "Elige el archivo aquí. Los proyectos pasan a ser tareas con subtareas, y la primera etiqueta, su contexto.",
    },
    asana: {
      name: "Asana",
      summary: "Proyectos, secciones y subtareas",
      step1: "Abre un proyecto en la web de Asana.",
      step2: "En el menú junto al nombre del proyecto, elige Exportar y luego CSV.",
      step3: "Elige el archivo aquí. El proyecto y sus secciones pasan a ser contextos.",
    },
    trello: {
      name: "Trello",
      summary: "Tarjetas, checklists y comentarios",
      step1: "Abre un tablero en la web de Trello.",
      step2:
        "En el menú del tablero, elige Imprimir, exportar y compartir, y luego Exportar como JSON. Guarda la página que se abre.",
      step3:
        "Elige el archivo aquí. Las listas pasan a ser contextos y las tarjetas archivadas se marcan como hechas.",
    },
    todoTxt: {
      name: "todo.txt",
      summary: "Prioridades, proyectos y fechas límite",
      step1: "Busca la carpeta donde tu app guarda todo.txt.",
      step2: "Elige ese archivo aquí. Los proyectos pasan a ser contextos.",
      step3: "Para las tareas completadas, importa también done.txt.",
    },
    toggl: {
      name: "Toggl Track",
      summary: "Horas por cliente y proyecto",
      step1: "En la web de Toggl, abre Reports y elige Detailed.",
      step2: "Elige las fechas, muestra las columnas Client y Project y exporta como CSV.",
      step3:
        "Elige el archivo aquí. Las horas van a tu diario, con los clientes y proyectos como contextos.",
    },
    clockify: {
      name: "Clockify",
      summary: "Horas por cliente y proyecto",
      step1: "En la web de Clockify, abre Informes y elige Detallado.",
      step2: "Elige las fechas y exporta como CSV o Excel.",
      step3:
        "Elige el archivo aquí. Las horas van a tu diario, con los clientes y proyectos como contextos.",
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
      name: "Contactos del móvil",
      summary: "De iPhone o Android",
      step1: "Abre tu app de contactos.",
      step2:
        "En un iPhone, mantén pulsada una lista y elige Exportar. En otros casos, busca Exportar y elige vCard.",
      step3: "Elige el archivo .vcf aquí. Las direcciones y los cumpleaños van a las notas.",
    },
    googleContacts: {
      name: "Contactos de Google",
      summary: "Nombres, teléfonos y correos",
      step1: "Abre contacts.google.com.",
      step2: "Elige Exportar y luego CSV de Google o vCard.",
      step3: "Elige el archivo aquí. Los contactos que ya tienes se combinan.",
    },
    outlookContacts: {
      name: "Contactos de Outlook",
      summary: "Nombres, teléfonos y correos",
      step1: "Abre Contactos en Outlook.",
      step2: "En Administrar contactos, elige Exportar contactos.",
      step3: "Elige el archivo aquí. Los contactos que ya tienes se combinan.",
    },
    spreadsheet: {
      name: "Hoja de cálculo",
      summary: "Una lista de tareas en Excel o CSV",
      step1: "Escribe una tarea por fila, en una columna llamada Título.",
      step2:
        "Si quieres, añade Notas, Fecha límite, Prioridad, Contexto y Estado. Para subtareas, añade ID y Tarea principal.",
      step3: "Guárdala como libro de Excel (.xlsx) o como «CSV UTF-8» y elige el archivo aquí.",
    },
    daybranch: {
      name: "Daybranch",
      summary: "Una exportación de otra cuenta o servidor",
      step1: "En la otra cuenta, abre Ajustes y expórtalo todo.",
      step2:
        "Elige el archivo ZIP aquí. Se copia todo lo tuyo, incluidos el diario, los archivos y los ajustes.",
      step3: "Después, invita a tu equipo y vuelve a añadir los calendarios suscritos.",
    },
  },
});
