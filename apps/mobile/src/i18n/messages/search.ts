import { defineMessages } from "../define-messages";

export const search = defineMessages({
  en: {
    placeholder: "Search everything",
    promptTitle: "Find anything",
    promptMessage: "Search your tasks, notes, contacts, events and diary.",
    noResults: "Nothing matches “%{query}”",
    noResultsMessage: "Check the spelling or try fewer words.",
    showAll: "Show all",
    showFewer: "Show fewer",
    done: "Done",
    tables: {
      tasks: "Tasks",
      contacts: "Contacts",
      events: "Events",
      diaryEntries: "Diary",
    },
  },
  de: {
    placeholder: "Alles durchsuchen",
    promptTitle: "Finde alles",
    promptMessage: "Durchsuche Aufgaben, Notizen, Kontakte, Termine und Tagebuch.",
    noResults: "Nichts passt zu „%{query}“",
    noResultsMessage: "Prüfe die Schreibweise oder versuche weniger Wörter.",
    showAll: "Alle anzeigen",
    showFewer: "Weniger anzeigen",
    done: "Erledigt",
    tables: {
      tasks: "Aufgaben",
      contacts: "Kontakte",
      events: "Termine",
      diaryEntries: "Tagebuch",
    },
  },
  es: {
    placeholder: "Buscar en todo",
    promptTitle: "Encuentra lo que sea",
    promptMessage: "Busca en tus tareas, notas, contactos, eventos y diario.",
    noResults: "Nada coincide con «%{query}»",
    noResultsMessage: "Revisa la ortografía o prueba con menos palabras.",
    showAll: "Ver todo",
    showFewer: "Ver menos",
    done: "Hecha",
    tables: {
      tasks: "Tareas",
      contacts: "Contactos",
      events: "Eventos",
      diaryEntries: "Diario",
    },
  },
});
