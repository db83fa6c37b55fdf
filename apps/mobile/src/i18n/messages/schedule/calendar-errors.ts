import { defineMessages } from "@/i18n/messages/define-messages";

/** The `errors.codes` of calendar subscriptions. */
export const calendarErrors = defineMessages({
  en: {
    calendar_limit: "You can subscribe to up to 10 calendars. Remove one first.",
    calendar_address_invalid:
      "That isn't a calendar address. One starts with https:// or webcal://.",
    calendar_address_blocked:
      "This address is in a private network. Your administrator can allow it.",
    calendar_unreachable: "The calendar's server can't be reached.",
    calendar_tls_failed: "The calendar's server has no valid security certificate.",
    calendar_timeout: "The calendar took too long to load.",
    calendar_redirect_failed: "The address redirects without ever reaching a calendar.",
    calendar_access_denied:
      "The calendar's server refused access. Use the calendar's secret or published address.",
    calendar_not_found: "There's no calendar at this address. It may have been reset or unshared.",
    calendar_server_error: "The calendar's server reported an error.",
    calendar_too_large: "The calendar is over 20 MB or has more than 50,000 events.",
    calendar_unrecognized:
      "This address gives a sign-in page or other content instead of a calendar. Use the iCal (ICS) address.",
    calendar_damaged: "The calendar arrived cut off or damaged.",
    calendar_not_utf8: "The calendar isn't in UTF-8, so its letters could be misread.",
  },
  de: {
    calendar_limit: "Du kannst bis zu 10 Kalender abonnieren. Entferne zuerst einen.",
    calendar_address_invalid:
      "Das ist keine Kalenderadresse. Sie beginnt mit https:// oder webcal://.",
    calendar_address_blocked:
      "Diese Adresse liegt in einem privaten Netzwerk. Dein Administrator kann sie freigeben.",
    calendar_unreachable: "Der Server des Kalenders ist nicht erreichbar.",
    calendar_tls_failed: "Der Server des Kalenders hat kein gültiges Sicherheitszertifikat.",
    calendar_timeout: "Das Laden des Kalenders hat zu lange gedauert.",
    calendar_redirect_failed: "Die Adresse leitet weiter, ohne zu einem Kalender zu führen.",
    calendar_access_denied:
      "Der Server des Kalenders verweigert den Zugriff. Verwende die private oder veröffentlichte Adresse.",
    calendar_not_found:
      "Unter dieser Adresse gibt es keinen Kalender. Vielleicht wurde sie zurückgesetzt oder die Freigabe beendet.",
    calendar_server_error: "Der Server des Kalenders hat einen Fehler gemeldet.",
    calendar_too_large: "Der Kalender ist größer als 20 MB oder hat über 50.000 Termine.",
    calendar_unrecognized:
      "Diese Adresse liefert eine Anmeldeseite oder andere Inhalte statt eines Kalenders. Verwende die iCal-Adresse (ICS).",
    calendar_damaged: "Der Kalender kam unvollständig oder beschädigt an.",
    calendar_not_utf8: "Der Kalender ist nicht in UTF-8, daher könnten Zeichen falsch ankommen.",
  },
  es: {
    calendar_limit: "Puedes suscribirte a 10 calendarios como máximo. Quita uno primero.",
    calendar_address_invalid:
      "No es una dirección de calendario. Debe empezar por https:// o webcal://.",
    calendar_address_blocked:
      "Esta dirección está en una red privada. Tu administrador puede permitirla.",
    calendar_unreachable: "No se puede conectar con el servidor del calendario.",
    calendar_tls_failed: "El servidor del calendario no tiene un certificado de seguridad válido.",
    calendar_timeout: "El calendario tardó demasiado en cargarse.",
    calendar_redirect_failed: "La dirección redirige sin llegar a un calendario.",
    calendar_access_denied:
      "El servidor del calendario denegó el acceso. Usa su dirección secreta o publicada.",
    calendar_not_found:
      "No hay ningún calendario en esta dirección. Puede que se haya restablecido o ya no se comparta.",
    calendar_server_error: "El servidor del calendario informó de un error.",
    calendar_too_large: "El calendario supera los 20 MB o los 50.000 eventos.",
    calendar_unrecognized:
      "Esta dirección devuelve una página de acceso u otro contenido en vez de un calendario. Usa la dirección iCal (ICS).",
    calendar_damaged: "El calendario llegó incompleto o dañado.",
    calendar_not_utf8: "El calendario no está en UTF-8, así que sus letras podrían leerse mal.",
  },
});
