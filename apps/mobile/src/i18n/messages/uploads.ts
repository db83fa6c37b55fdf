import { defineMessages } from "./define-messages";

export const uploads = defineMessages({
  en: {
    title: "Uploads",
    sources: {
      document: "Choose a file",
      photo: "Photo library",
      stored: "From your Daybranch files",
    },
    tooMany: {
      one: "Only the first file was added.",
      other: "Only the first %{count} files were added.",
    },
    pickerFailed: "Couldn't read that file. Try another one.",
    sending: "Uploading · %{sentSize} of %{size}",
    waiting: "Waiting to upload · %{size}",
    waitingCount: {
      one: "1 file waiting to upload",
      other: "%{count} files waiting to upload",
    },
    waitingLabel: "Waiting to upload",
    failed: "Not uploaded. %{reason}",
    failedCount: {
      one: "1 file wasn't uploaded",
      other: "%{count} files weren't uploaded",
    },
    lostOnSignOut: {
      one: "1 file hasn't been uploaded yet and will be discarded.",
      other: "%{count} files haven't been uploaded yet and will be discarded.",
    },
    open: "Open %{name}",
    cancel: "Cancel the upload of %{name}",
    discardTitle: "Discard this upload?",
    discardMessage:
      "“%{name}” won't be added. If you took it with the camera in Daybranch, there is no other copy.",
    failures: {
      tooLarge: "This file is larger than the limit of %{limit}.",
      overQuota: "This file doesn't fit in your %{limit} of storage. Delete files or old versions.",
      fileDeleted: "The file it belongs to was deleted. Retry to keep it as a new file.",
      contentMissing: "It's no longer on this device. Choose it again.",
    },
    nameTaken: {
      title: "“%{name}” already exists",
      message: "A new version keeps the earlier ones in the file's history.",
      attachedMessage:
        "It's attached to “%{task}”. A new version shows there too, and everyone who sees the file can open its earlier versions.",
      keepBoth: "Keep both",
    },
    nameDiffers: {
      title: "This file has a different name",
      message:
        "“%{pickedName}” becomes the current version of “%{name}”. The name stays, and each version keeps its file type.",
      confirm: "Add as new version",
    },
  },
  de: {
    title: "Uploads",
    sources: {
      document: "Datei auswählen",
      photo: "Fotomediathek",
      stored: "Aus deinen Daybranch-Dateien",
    },
    tooMany: {
      one: "Nur die erste Datei wurde hinzugefügt.",
      other: "Nur die ersten %{count} Dateien wurden hinzugefügt.",
    },
    pickerFailed: "Die Datei ließ sich nicht lesen. Versuche eine andere.",
    sending: "Lädt hoch · %{sentSize} von %{size}",
    waiting: "Wartet auf Upload · %{size}",
    waitingCount: {
      one: "1 Datei wartet auf den Upload",
      other: "%{count} Dateien warten auf den Upload",
    },
    waitingLabel: "Wartende Uploads",
    failed: "Nicht hochgeladen. %{reason}",
    failedCount: {
      one: "1 Datei wurde nicht hochgeladen",
      other: "%{count} Dateien wurden nicht hochgeladen",
    },
    lostOnSignOut: {
      one: "1 Datei ist noch nicht hochgeladen und wird verworfen.",
      other: "%{count} Dateien sind noch nicht hochgeladen und werden verworfen.",
    },
    open: "%{name} öffnen",
    cancel: "Upload von %{name} abbrechen",
    discardTitle: "Diesen Upload verwerfen?",
    discardMessage:
      "„%{name}“ wird nicht hinzugefügt. Von einem Foto, das du in Daybranch aufgenommen hast, gibt es keine andere Kopie.",
    failures: {
      tooLarge: "Die Datei ist größer als das Limit von %{limit}.",
      overQuota:
        "Die Datei passt nicht mehr in deine %{limit} Speicher. Lösche Dateien oder alte Versionen.",
      fileDeleted:
        "Die zugehörige Datei wurde gelöscht. Versuche es erneut, um sie als neue Datei zu behalten.",
      contentMissing: "Sie ist nicht mehr auf diesem Gerät. Wähle sie erneut aus.",
    },
    nameTaken: {
      title: "„%{name}“ gibt es schon",
      message: "Bei einer neuen Version bleiben die früheren im Verlauf.",
      attachedMessage:
        "Die Datei hängt an „%{task}“. Eine neue Version erscheint auch dort, und wer die Datei sieht, kann die früheren Versionen öffnen.",
      keepBoth: "Beide behalten",
    },
    nameDiffers: {
      title: "Diese Datei heißt anders",
      message:
        "„%{pickedName}“ wird die aktuelle Version von „%{name}“. Der Name bleibt, und jede Version behält ihren Dateityp.",
      confirm: "Version hinzufügen",
    },
  },
  es: {
    title: "Subidas",
    sources: {
      document: "Elegir un archivo",
      photo: "Fototeca",
      stored: "De tus archivos de Daybranch",
    },
    tooMany: {
      one: "Solo se añadió el primer archivo.",
      other: "Solo se añadieron los primeros %{count} archivos.",
    },
    pickerFailed: "No se pudo leer ese archivo. Prueba con otro.",
    sending: "Subiendo · %{sentSize} de %{size}",
    waiting: "Pendiente de subir · %{size}",
    waitingCount: {
      one: "1 archivo pendiente de subir",
      other: "%{count} archivos pendientes de subir",
    },
    waitingLabel: "Pendientes de subir",
    failed: "No se subió. %{reason}",
    failedCount: {
      one: "1 archivo no se subió",
      other: "%{count} archivos no se subieron",
    },
    lostOnSignOut: {
      one: "1 archivo aún no se ha subido y se descartará.",
      other: "%{count} archivos aún no se han subido y se descartarán.",
    },
    open: "Abrir %{name}",
    cancel: "Cancelar la subida de %{name}",
    discardTitle: "¿Descartar esta subida?",
    discardMessage:
      "«%{name}» no se añadirá. Si es una foto que hiciste desde Daybranch, no hay otra copia.",
    failures: {
      tooLarge: "Este archivo supera el límite de %{limit}.",
      overQuota:
        "Este archivo no cabe en tus %{limit} de espacio. Elimina archivos o versiones antiguas.",
      fileDeleted:
        "El archivo al que pertenece se eliminó. Reinténtalo para guardarlo como archivo nuevo.",
      contentMissing: "Ya no está en este dispositivo. Vuelve a elegirlo.",
    },
    nameTaken: {
      title: "«%{name}» ya existe",
      message: "Con una nueva versión, las anteriores se conservan en el historial.",
      attachedMessage:
        "Está adjunto a «%{task}». Una nueva versión también aparece allí, y quien vea el archivo puede abrir las versiones anteriores.",
      keepBoth: "Conservar ambos",
    },
    nameDiffers: {
      title: "Este archivo tiene otro nombre",
      message:
        "«%{pickedName}» será la versión actual de «%{name}». El nombre se mantiene y cada versión conserva su tipo de archivo.",
      confirm: "Añadir como nueva versión",
    },
  },
});
