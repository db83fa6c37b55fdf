import { defineMessages } from "@/i18n/messages/define-messages";

export const notesConflicts = defineMessages({
  en: {
    title: "Another version of these notes",
    message: "They were edited on two devices.",
    showAll: "Show all",
    tooLong: "Together they are too long to keep both.",
    actions: { keepBoth: "Keep both", useOther: "Use this one", dismiss: "Dismiss" },
    results: {
      keepBoth: "Both versions kept",
      useOther: "Notes replaced",
      dismiss: "Other version dismissed",
    },
    count: { one: "1 note has two versions", other: "%{count} notes have two versions" },
    detail: "Nothing was lost. Open each item to choose what to keep.",
    section: "Notes with two versions",
  },
  de: {
    title: "Eine andere Fassung dieser Notizen",
    message: "Sie wurden auf zwei Geräten bearbeitet.",
    showAll: "Alles anzeigen",
    tooLong: "Zusammen sind sie zu lang, um beide zu behalten.",
    actions: { keepBoth: "Beide behalten", useOther: "Diese nehmen", dismiss: "Verwerfen" },
    results: {
      keepBoth: "Beide Fassungen behalten",
      useOther: "Notizen ersetzt",
      dismiss: "Andere Fassung verworfen",
    },
    count: { one: "1 Notiz hat zwei Fassungen", other: "%{count} Notizen haben zwei Fassungen" },
    detail: "Nichts ging verloren. Öffne jeden Eintrag und wähle, was bleibt.",
    section: "Notizen mit zwei Fassungen",
  },
  es: {
    title: "Otra versión de estas notas",
    message: "Se editaron en dos dispositivos.",
    showAll: "Mostrar todo",
    tooLong: "Juntas son demasiado largas para conservar ambas.",
    actions: { keepBoth: "Conservar ambas", useOther: "Usar esta", dismiss: "Descartar" },
    results: {
      keepBoth: "Se conservaron ambas versiones",
      useOther: "Notas reemplazadas",
      dismiss: "Otra versión descartada",
    },
    count: { one: "1 nota tiene dos versiones", other: "%{count} notas tienen dos versiones" },
    detail: "No se perdió nada. Abre cada elemento y elige qué conservar.",
    section: "Notas con dos versiones",
  },
});
