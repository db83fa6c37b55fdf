import { defineMessages } from "./define-messages";

export const tips = defineMessages({
  en: {
    title: "Tips and gestures",
    sections: {
      capture: "Write it down",
      plan: "Plan your day",
      lists: "Work through lists",
      review: "See where the time went",
    },
    sentence: {
      title: "Type it as you would say it",
      text: "“Call Sam Friday 3pm #Work p1” sets the day, time, context and priority.",
    },
    paste: {
      title: "Paste a whole list",
      text: "Each line becomes a task, and indented lines become its subtasks.",
    },
    notes: {
      title: "Shape your notes",
      text: "Start a line with - for a list or # for a heading. Put **two stars** around bold words.",
    },
    drag: {
      title: "Give a task a time",
      text: "Hold a task beside the timeline and drag it onto an hour. Or tap the hour, then the task.",
    },
    resize: {
      title: "Move or stretch a block",
      text: "Hold a block to move it. Drag its lower edge to change its length.",
    },
    planDay: {
      title: "Let the wand plan",
      text: "The wand fits your tasks around your events. You see the plan before it is saved.",
    },
    swipe: {
      title: "Swipe a task",
      text: "Right completes it. Left postpones it in a day's list, and deletes it in the task tree.",
    },
    menu: {
      title: "Hold for the menu",
      text: "Hold a task and let go to change its day or priority, or to start its timer.",
    },
    nest: {
      title: "Build a project",
      text: "In the task tree, drag a handle up or down to reorder, and to the right to make a subtask.",
    },
    duplicate: {
      title: "Reuse a checklist",
      text: "Open a task and choose Duplicate in its menu. Its subtasks and their dates follow the new due date.",
    },
    timer: {
      title: "Time your work",
      text: "Tap the play button on a task. The time goes into your diary and reports.",
    },
    closeDay: {
      title: "End with a clear list",
      text: "Close the day, in More, checks your hours and moves what is left.",
    },
  },
  de: {
    title: "Tipps und Gesten",
    sections: {
      capture: "Aufschreiben",
      plan: "Den Tag planen",
      lists: "Listen abarbeiten",
      review: "Sehen, wo die Zeit bleibt",
    },
    sentence: {
      title: "Schreib, wie du sprichst",
      text: "„Sam anrufen Freitag 15 Uhr #Arbeit p1“ setzt Tag, Uhrzeit, Kontext und Priorität.",
    },
    paste: {
      title: "Füge eine ganze Liste ein",
      text: "Jede Zeile wird eine Aufgabe, eingerückte Zeilen werden Unteraufgaben.",
    },
    notes: {
      title: "Gliedere deine Notizen",
      text: "Beginne eine Zeile mit - für eine Liste oder # für eine Überschrift. **Zwei Sterne** machen Wörter fett.",
    },
    drag: {
      title: "Gib einer Aufgabe eine Zeit",
      text: "Halte eine Aufgabe neben der Zeitleiste und zieh sie auf eine Uhrzeit. Oder tippe erst auf die Uhrzeit, dann auf die Aufgabe.",
    },
    resize: {
      title: "Verschiebe oder verlängere einen Block",
      text: "Halte einen Block, um ihn zu verschieben. Am unteren Rand änderst du seine Dauer.",
    },
    planDay: {
      title: "Lass den Zauberstab planen",
      text: "Der Zauberstab verteilt deine Aufgaben um deine Termine. Du siehst den Plan vor dem Speichern.",
    },
    swipe: {
      title: "Wische über eine Aufgabe",
      text: "Nach rechts erledigt sie. Nach links verschiebt sie in einer Tagesliste und löscht sie im Aufgabenbaum.",
    },
    menu: {
      title: "Halten öffnet das Menü",
      text: "Halte eine Aufgabe und lass los, um Tag oder Priorität zu ändern oder den Timer zu starten.",
    },
    nest: {
      title: "Baue ein Projekt auf",
      text: "Zieh im Aufgabenbaum den Griff nach oben oder unten zum Sortieren und nach rechts für eine Unteraufgabe.",
    },
    duplicate: {
      title: "Verwende eine Checkliste wieder",
      text: "Öffne eine Aufgabe und wähle im Menü „Duplizieren“. Die Unteraufgaben und ihre Termine folgen der neuen Fälligkeit.",
    },
    timer: {
      title: "Stoppe deine Zeit",
      text: "Tippe in einer Aufgabe auf Start. Die Zeit landet im Tagebuch und in den Berichten.",
    },
    closeDay: {
      title: "Mach mit leerer Liste Schluss",
      text: "Schließe unter „Mehr“ den Tag ab: Prüfe deine Stunden und verschiebe, was übrig ist.",
    },
  },
  es: {
    title: "Consejos y gestos",
    sections: {
      capture: "Apunta",
      plan: "Planifica tu día",
      lists: "Avanza en tus listas",
      review: "Mira en qué se fue el tiempo",
    },
    sentence: {
      title: "Escríbelo como lo dirías",
      text: "«Llamar a Sam el viernes a las 15:00 #Trabajo p1» fija el día, la hora, el contexto y la prioridad.",
    },
    paste: {
      title: "Pega una lista entera",
      text: "Cada línea se convierte en una tarea, y las líneas con sangría, en subtareas.",
    },
    notes: {
      title: "Da forma a tus notas",
      text: "Empieza una línea con - para una lista o con # para un título. **Dos asteriscos** ponen negrita.",
    },
    drag: {
      title: "Dale una hora a una tarea",
      text: "Mantén pulsada una tarea junto al horario y arrástrala a una hora. O toca la hora y luego la tarea.",
    },
    resize: {
      title: "Mueve o alarga un bloque",
      text: "Mantén pulsado un bloque para moverlo. Arrastra su borde inferior para cambiar la duración.",
    },
    planDay: {
      title: "Deja que planifique la varita",
      text: "La varita reparte tus tareas entre tus eventos. Ves el plan antes de guardarlo.",
    },
    swipe: {
      title: "Desliza una tarea",
      text: "A la derecha la completas. A la izquierda la pospones en la lista de un día y la eliminas en el árbol de tareas.",
    },
    menu: {
      title: "Mantén pulsado para ver el menú",
      text: "Mantén pulsada una tarea y suéltala para cambiar su día o su prioridad, o iniciar el cronómetro.",
    },
    nest: {
      title: "Crea un proyecto",
      text: "En el árbol de tareas, arrastra el asa arriba o abajo para ordenar, y a la derecha para crear una subtarea.",
    },
    duplicate: {
      title: "Reutiliza una lista",
      text: "Abre una tarea y elige Duplicar en su menú. Las subtareas y sus fechas siguen a la nueva fecha límite.",
    },
    timer: {
      title: "Cronometra tu trabajo",
      text: "Toca el botón de inicio en una tarea. El tiempo pasa a tu diario y a tus informes.",
    },
    closeDay: {
      title: "Termina con la lista vacía",
      text: "Cierra el día desde Más: revisa tus horas y mueve lo que queda.",
    },
  },
});
