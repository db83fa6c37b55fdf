import { defineMessages } from "@/i18n/messages/define-messages";

export const comments = defineMessages({
  en: {
    attach: "Add a file to the comment",
    actions: "Your comment",
    text: "Comment text",
    edit: "Edit comment",
    edited: "edited",
    delete: "Delete comment",
    deleted: "Comment deleted",
    deleteTitle: "Delete this comment?",
    deleteFiles:
      "Its files are removed from the task. Uploads that are still waiting are cancelled.",
    versionedName: "%{name} · v%{version}",
    filesAwaited: { one: "1 file not uploaded yet", other: "%{count} files not uploaded yet" },
    filesRemoved: { one: "1 file removed", other: "%{count} files removed" },
  },
  de: {
    attach: "Datei zum Kommentar hinzufügen",
    actions: "Dein Kommentar",
    text: "Text des Kommentars",
    edit: "Kommentar bearbeiten",
    edited: "bearbeitet",
    delete: "Kommentar löschen",
    deleted: "Kommentar gelöscht",
    deleteTitle: "Kommentar löschen?",
    deleteFiles:
      "Seine Dateien werden von der Aufgabe entfernt. Wartende Uploads werden abgebrochen.",
    versionedName: "%{name} · v%{version}",
    filesAwaited: {
      one: "1 Datei noch nicht hochgeladen",
      other: "%{count} Dateien noch nicht hochgeladen",
    },
    filesRemoved: { one: "1 Datei entfernt", other: "%{count} Dateien entfernt" },
  },
  es: {
    attach: "Añadir un archivo al comentario",
    actions: "Tu comentario",
    text: "Texto del comentario",
    edit: "Editar comentario",
    edited: "editado",
    delete: "Eliminar comentario",
    deleted: "Comentario eliminado",
    deleteTitle: "¿Eliminar este comentario?",
    deleteFiles: "Sus archivos se quitan de la tarea. Las subidas pendientes se cancelan.",
    versionedName: "%{name} · v%{version}",
    filesAwaited: { one: "1 archivo aún sin subir", other: "%{count} archivos aún sin subir" },
    filesRemoved: { one: "1 archivo quitado", other: "%{count} archivos quitados" },
  },
});
