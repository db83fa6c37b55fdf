import { defineMessages } from "./define-messages";

export const web = defineMessages({
  en: {
    sidebar: "Sidebar",
    taskPane: "Task details",
    closeTaskPane: "Close task details",
    updateReady: "A new version of Daybranch is ready",
    reload: "Reload",
    invalidTime: "“%{text}” is not a time. It stays at %{time}.",
  },
  de: {
    sidebar: "Seitenleiste",
    taskPane: "Aufgabendetails",
    closeTaskPane: "Aufgabendetails schließen",
    updateReady: "Eine neue Version von Daybranch ist bereit",
    reload: "Neu laden",
    invalidTime: "„%{text}“ ist keine Uhrzeit. Es bleibt bei %{time}.",
  },
  es: {
    sidebar: "Barra lateral",
    taskPane: "Detalles de la tarea",
    closeTaskPane: "Cerrar los detalles de la tarea",
    updateReady: "Hay una nueva versión de Daybranch",
    reload: "Recargar",
    invalidTime: "«%{text}» no es una hora. Se mantiene %{time}",
  },
});
