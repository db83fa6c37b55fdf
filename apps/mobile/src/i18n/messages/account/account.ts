import { defineMessages } from "@/i18n/messages/define-messages";

export const account = defineMessages({
  en: {
    title: "Account",
    currentPassword: "Current password",
    email: {
      title: "Change e-mail",
      label: "New e-mail",
      message: "You sign in with the new address right away. We'll send it a link to confirm it.",
      unchanged: "That's already your e-mail.",
      done: "Your e-mail is now %{email}",
    },
    password: {
      title: "Change password",
      done: "Password changed",
    },
    otherDevices: {
      title: "Sign out other devices",
      hint: "You stay signed in here",
      confirmTitle: "Sign out other devices?",
      confirmMessage: "Changes they haven't synced yet wait there until you sign in again.",
      done: "Other devices are signed out",
    },
    delete: {
      title: "Delete account",
      warningTitle: "This can't be undone",
      warningMessage:
        "Your tasks, calendar, diary, contacts and files are deleted. A team you own passes to another member.",
      exportFirst: "Export my data first",
      submit: "Delete my account",
      confirmTitle: "Delete your account?",
      confirmMessage: "Everything in %{email} is deleted for good.",
    },
  },
  de: {
    title: "Konto",
    currentPassword: "Aktuelles Passwort",
    email: {
      title: "E-Mail ändern",
      label: "Neue E-Mail",
      message:
        "Du meldest dich ab sofort mit der neuen Adresse an. Wir senden einen Link zur Bestätigung dorthin.",
      unchanged: "Das ist schon deine E-Mail.",
      done: "Deine E-Mail ist jetzt %{email}",
    },
    password: {
      title: "Passwort ändern",
      done: "Passwort geändert",
    },
    otherDevices: {
      title: "Andere Geräte abmelden",
      hint: "Hier bleibst du angemeldet",
      confirmTitle: "Andere Geräte abmelden?",
      confirmMessage:
        "Noch nicht synchronisierte Änderungen warten dort, bis du dich wieder anmeldest.",
      done: "Andere Geräte sind abgemeldet",
    },
    delete: {
      title: "Konto löschen",
      warningTitle: "Das ist endgültig",
      warningMessage:
        "Deine Aufgaben, Termine, Kontakte, Dateien und dein Tagebuch werden gelöscht. Ein Team, das dir gehört, geht an ein anderes Mitglied.",
      exportFirst: "Erst Daten exportieren",
      submit: "Mein Konto löschen",
      confirmTitle: "Dein Konto löschen?",
      confirmMessage: "Alles in %{email} wird endgültig gelöscht.",
    },
  },
  es: {
    title: "Cuenta",
    currentPassword: "Contraseña actual",
    email: {
      title: "Cambiar correo",
      label: "Nuevo correo",
      message:
        "Iniciarás sesión con la nueva dirección desde ahora. Le enviaremos un enlace para confirmarla.",
      unchanged: "Ese ya es tu correo.",
      done: "Tu correo ahora es %{email}",
    },
    password: {
      title: "Cambiar contraseña",
      done: "Contraseña cambiada",
    },
    otherDevices: {
      title: "Cerrar sesión en otros dispositivos",
      hint: "Aquí tu sesión seguirá abierta",
      confirmTitle: "¿Cerrar sesión en otros dispositivos?",
      confirmMessage:
        "Los cambios sin sincronizar esperarán allí hasta que vuelvas a iniciar sesión.",
      done: "Sesión cerrada en los otros dispositivos",
    },
    delete: {
      title: "Eliminar cuenta",
      warningTitle: "No se puede deshacer",
      warningMessage:
        "Se eliminarán tus tareas, calendario, diario, contactos y archivos. Si tienes un equipo, pasará a otro miembro.",
      exportFirst: "Exportar mis datos antes",
      submit: "Eliminar mi cuenta",
      confirmTitle: "¿Eliminar tu cuenta?",
      confirmMessage: "Todo lo que hay en %{email} se eliminará para siempre.",
    },
  },
});
