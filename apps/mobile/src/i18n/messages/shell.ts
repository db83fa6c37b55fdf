import { defineMessages } from "./define-messages";

export const shell = defineMessages({
  en: {
    firstSync: "Getting your day ready",
    firstSyncFailed: "Daybranch needs a connection once to load your account on this device.",
    firstSyncRetrying: "Your account couldn't be loaded. Daybranch keeps trying.",
    cannotConnect: "Can't connect",
    crashMessage: "Your changes are safe on this device. Try again to get back to your day.",
    notFoundTitle: "There's nothing at this address",
    serverRestored: "The server was restored from a backup. Check your most recent changes.",
    cacheSaveFailed: "This device is out of space. Free some up to keep working offline.",
    limitTitle: { one: "You have 1 open task", other: "You have %{count} open tasks" },
    limitMessage: "Free includes up to %{limit}. Finish a few, or go unlimited with Premium.",
    limitInputKept: "We kept what you typed.",
    seePlans: "See plans",
  },
  de: {
    firstSync: "Dein Tag wird vorbereitet",
    firstSyncFailed: "Daybranch braucht einmal eine Verbindung, um dein Konto hier zu laden.",
    firstSyncRetrying: "Dein Konto konnte nicht geladen werden. Daybranch versucht es weiter.",
    cannotConnect: "Keine Verbindung",
    crashMessage: "Deine Änderungen sind auf diesem Gerät gesichert. Versuche es noch einmal.",
    notFoundTitle: "Unter dieser Adresse gibt es nichts",
    serverRestored:
      "Der Server wurde aus einem Backup wiederhergestellt. Prüfe deine letzten Änderungen.",
    cacheSaveFailed: "Der Gerätespeicher ist voll. Gib Platz frei, um offline weiterzuarbeiten.",
    limitTitle: { one: "Du hast 1 offene Aufgabe", other: "Du hast %{count} offene Aufgaben" },
    limitMessage: "Gratis sind bis zu %{limit} möglich. Erledige ein paar oder wechsle zu Premium.",
    limitInputKept: "Deine Eingabe bleibt erhalten.",
    seePlans: "Tarife ansehen",
  },
  es: {
    firstSync: "Preparando tu día",
    firstSyncFailed: "Daybranch necesita conectarse una vez para cargar tu cuenta aquí.",
    firstSyncRetrying: "No se pudo cargar tu cuenta. Daybranch sigue intentándolo.",
    cannotConnect: "No se puede conectar",
    crashMessage: "Tus cambios están a salvo en este dispositivo. Inténtalo de nuevo.",
    notFoundTitle: "No hay nada en esta dirección",
    serverRestored:
      "El servidor se restauró desde una copia de seguridad. Revisa tus últimos cambios.",
    cacheSaveFailed:
      "Este dispositivo no tiene espacio. Libera un poco para trabajar sin conexión.",
    limitTitle: { one: "Tienes 1 tarea abierta", other: "Tienes %{count} tareas abiertas" },
    limitMessage: "El plan gratuito incluye hasta %{limit}. Termina algunas o pásate a Premium.",
    limitInputKept: "Guardamos lo que escribiste.",
    seePlans: "Ver planes",
  },
});
