import { defineMessages } from "./define-messages";
import { calendarErrors } from "./schedule/calendar-errors";

export const errors = defineMessages({
  en: {
    connection: "Can't connect. Check your connection and try again.",
    retryWhenOnline: "Try again when you're back online.",
    unknown: "Something went wrong. Please try again.",
    storage: "Couldn't save on this device. Free up some space and try again.",
    codes: {
      invalid_request: "Something you entered isn't valid. Check it and try again.",
      unauthorized: "Your session has ended. Please sign in again.",
      forbidden: "You don't have permission to do that.",
      not_found: "This no longer exists.",
      request_too_large: "That's too much to send at once.",
      rate_limited: "Too many attempts. Wait a while and try again.",
      internal_error: "The server had a problem. Please try again.",
      database_restored: "The server was restored from a backup. Please try again.",
      service_unavailable: "Daybranch is unavailable right now. Try again shortly.",
      invalid_credentials: "That e-mail and password don't match.",
      invalid_token: "This link has expired or was already used.",
      wrong_password: "That password isn't right.",
      account_deleted: "This account was deleted.",
      email_taken: "There's already an account with this e-mail.",
      email_not_confirmed: "Confirm your e-mail first.",
      already_premium: "You already have Premium.",
      trial_already_used: "You've already had your free month.",
      upgrade_unavailable: "Ask your administrator to upgrade your account.",
      row_limit: "That would go over your plan's limit of saved items. Delete some or upgrade.",
      text_limit: "That would go over your plan's space for text. Delete long notes or upgrade.",
      open_task_limit: "That would go over your plan's limit of open tasks.",
      server_storage_full: "The server has run out of space. Tell your administrator.",
      stored_file_missing:
        "The server no longer has this file. Upload it again if you have a copy.",
      version_is_current: "Only older versions can be deleted.",
      file_too_large: "This file is too large.",
      storage_quota_exceeded: "Your file storage is full. Delete files or upgrade.",
      already_team_member: "This person is already in the team.",
      team_member_limit: "A team can have up to 100 members.",
      owner_cannot_leave: "Make someone else the owner before you leave.",
      restore_running: "An earlier import is still running. Try again when it has finished.",
      import_empty: "There are no tasks, events, contacts or hours in it.",
      import_not_text:
        "It's neither readable text nor an Excel workbook. Export it from the other app again.",
      import_not_utf8:
        "It isn't saved as UTF-8, so its letters could be misread. In Excel, save it as “CSV UTF-8”. In another app, choose UTF-8 when you save or export it.",
      import_name_not_utf8:
        "A file name in this ZIP isn't UTF-8, so it could be misread. Unpack the ZIP and import its files one by one.",
      import_spreadsheet:
        "This kind of file can't be read. Save it as an Excel workbook (.xlsx) without a password.",
      import_unrecognized:
        "It isn't an export that Daybranch knows, or a table with a Title column.",
      import_title_column_missing: "It has no Title column. Put that heading above the task names.",
      import_non_task_table:
        "It's a table of events or time totals. Export a calendar as .ics, and hours as a detailed report from Toggl or Clockify.",
      import_invalid_quote:
        "A row has a stray quotation mark. Fix it in a spreadsheet and save it as CSV again.",
      import_partial_export:
        "It's only a part of a Daybranch export. Choose the whole ZIP file. If that was unpacked, compress its folder again.",
      import_damaged: "It's incomplete or damaged. Export it from the other app again.",
      import_too_large: "An import can be up to 20 MB. Split it into smaller files.",
      import_too_many_items: "An import can hold up to 50,000 items. Split it into smaller files.",
      import_timeout: "Reading the file took too long. Split it into smaller files.",
      ...calendarErrors.en,
    },
  },
  de: {
    connection: "Keine Verbindung. Prüfe dein Netz und versuche es erneut.",
    retryWhenOnline: "Versuche es erneut, sobald du wieder online bist.",
    unknown: "Etwas ist schiefgelaufen. Bitte versuche es erneut.",
    storage: "Speichern auf diesem Gerät fehlgeschlagen. Gib Speicher frei und versuche es erneut.",
    codes: {
      invalid_request: "Eine Eingabe ist ungültig. Prüfe sie und versuche es erneut.",
      unauthorized: "Deine Sitzung ist abgelaufen. Bitte melde dich erneut an.",
      forbidden: "Dafür fehlt dir die Berechtigung.",
      not_found: "Das gibt es nicht mehr.",
      request_too_large: "Das ist zu viel auf einmal.",
      rate_limited: "Zu viele Versuche. Warte etwas und versuche es erneut.",
      internal_error: "Der Server hatte ein Problem. Bitte versuche es erneut.",
      database_restored:
        "Der Server wurde aus einer Sicherung wiederhergestellt. Bitte versuche es erneut.",
      service_unavailable: "Daybranch ist gerade nicht erreichbar. Versuche es gleich noch einmal.",
      invalid_credentials: "E-Mail und Passwort passen nicht zusammen.",
      invalid_token: "Dieser Link ist abgelaufen oder wurde schon verwendet.",
      wrong_password: "Das Passwort stimmt nicht.",
      account_deleted: "Dieses Konto wurde gelöscht.",
      email_taken: "Mit dieser E-Mail gibt es schon ein Konto.",
      email_not_confirmed: "Bestätige zuerst deine E-Mail.",
      already_premium: "Du hast bereits Premium.",
      trial_already_used: "Du hast deinen Gratismonat schon genutzt.",
      upgrade_unavailable: "Bitte deinen Administrator um ein Upgrade.",
      row_limit:
        "Das würde dein Limit an gespeicherten Einträgen überschreiten. Lösche einige oder wechsle den Tarif.",
      text_limit:
        "Dafür reicht dein Speicher für Text nicht. Lösche lange Notizen oder wechsle den Tarif.",
      open_task_limit: "Das würde dein Limit an offenen Aufgaben überschreiten.",
      server_storage_full:
        "Der Server hat keinen Speicherplatz mehr. Sag deinem Administrator Bescheid.",
      stored_file_missing:
        "Diese Datei fehlt auf dem Server. Lade sie erneut hoch, falls du eine Kopie hast.",
      version_is_current: "Nur ältere Versionen können gelöscht werden.",
      file_too_large: "Diese Datei ist zu groß.",
      storage_quota_exceeded:
        "Dein Dateispeicher ist voll. Lösche Dateien oder wechsle zu Premium.",
      already_team_member: "Diese Person ist schon im Team.",
      team_member_limit: "Ein Team kann bis zu 100 Mitglieder haben.",
      owner_cannot_leave: "Übertrage das Team, bevor du es verlässt.",
      restore_running: "Ein früherer Import läuft noch. Versuche es erneut, wenn er fertig ist.",
      import_empty: "Sie enthält keine Aufgaben, Termine, Kontakte oder Zeiten.",
      import_not_text:
        "Sie ist weder lesbarer Text noch eine Excel-Arbeitsmappe. Exportiere sie erneut aus der anderen App.",
      import_not_utf8:
        "Sie ist nicht als UTF-8 gespeichert, daher könnten Zeichen falsch gelesen werden. Speichere sie in Excel als „CSV UTF-8“. Wähle in anderen Apps beim Speichern oder Exportieren UTF-8.",
      import_name_not_utf8:
        "Ein Dateiname in dieser ZIP-Datei ist nicht in UTF-8 und könnte falsch gelesen werden. Entpacke sie und importiere die Dateien einzeln.",
      import_spreadsheet:
        "Dieses Format ist nicht lesbar. Speichere sie als Excel-Arbeitsmappe (.xlsx) ohne Passwort.",
      import_unrecognized:
        "Sie ist weder ein Export, den Daybranch kennt, noch eine Tabelle mit der Spalte Titel.",
      import_title_column_missing:
        "Die Spalte Titel fehlt. Setze diese Überschrift über die Aufgabennamen.",
      import_non_task_table:
        "Das ist eine Tabelle mit Terminen oder Zeitsummen. Exportiere Kalender als .ics und Zeiten als detaillierten Bericht aus Toggl oder Clockify.",
      import_invalid_quote:
        "In einer Zeile steht ein Anführungszeichen falsch. Korrigiere es und speichere die Datei erneut als CSV.",
      import_partial_export:
        "Sie ist nur ein Teil eines Daybranch-Exports. Wähle die ganze ZIP-Datei. Wurde sie entpackt, komprimiere den Ordner wieder.",
      import_damaged:
        "Sie ist unvollständig oder beschädigt. Exportiere sie erneut aus der anderen App.",
      import_too_large:
        "Ein Import darf bis zu 20 MB groß sein. Teile ihn in kleinere Dateien auf.",
      import_too_many_items:
        "Ein Import darf bis zu 50.000 Einträge enthalten. Teile ihn in kleinere Dateien auf.",
      import_timeout: "Das Einlesen hat zu lange gedauert. Teile die Datei in kleinere auf.",
      ...calendarErrors.de,
    },
  },
  es: {
    connection: "No se puede conectar. Revisa tu conexión e inténtalo de nuevo.",
    retryWhenOnline: "Inténtalo de nuevo cuando vuelvas a estar en línea.",
    unknown: "Algo salió mal. Inténtalo de nuevo.",
    storage: "No se pudo guardar en este dispositivo. Libera espacio e inténtalo de nuevo.",
    codes: {
      invalid_request: "Algún dato no es válido. Revísalo e inténtalo de nuevo.",
      unauthorized: "Tu sesión terminó. Vuelve a iniciar sesión.",
      forbidden: "No tienes permiso para hacer eso.",
      not_found: "Esto ya no existe.",
      request_too_large: "Es demasiado para enviarlo de una vez.",
      rate_limited: "Demasiados intentos. Espera un poco e inténtalo de nuevo.",
      internal_error: "El servidor tuvo un problema. Inténtalo de nuevo.",
      database_restored:
        "El servidor se restauró desde una copia de seguridad. Inténtalo de nuevo.",
      service_unavailable: "Daybranch no está disponible ahora. Inténtalo en un momento.",
      invalid_credentials: "El correo y la contraseña no coinciden.",
      invalid_token: "Este enlace caducó o ya se usó.",
      wrong_password: "La contraseña no es correcta.",
      account_deleted: "Esta cuenta se eliminó.",
      email_taken: "Ya existe una cuenta con este correo.",
      email_not_confirmed: "Primero confirma tu correo.",
      already_premium: "Ya tienes Premium.",
      trial_already_used: "Ya usaste tu mes gratis.",
      upgrade_unavailable: "Pide a tu administrador que mejore tu plan.",
      row_limit:
        "Eso superaría el límite de elementos guardados de tu plan. Elimina algunos o mejora tu plan.",
      text_limit:
        "Eso superaría el espacio para texto de tu plan. Elimina notas largas o mejora tu plan.",
      open_task_limit: "Eso superaría el límite de tareas abiertas de tu plan.",
      server_storage_full: "El servidor se quedó sin espacio. Avisa a tu administrador.",
      stored_file_missing:
        "El servidor ya no tiene este archivo. Súbelo de nuevo si tienes una copia.",
      version_is_current: "Solo se pueden eliminar las versiones anteriores.",
      file_too_large: "Este archivo es demasiado grande.",
      storage_quota_exceeded: "Tu almacenamiento está lleno. Elimina archivos o mejora tu plan.",
      already_team_member: "Esta persona ya está en el equipo.",
      team_member_limit: "Un equipo puede tener hasta 100 miembros.",
      owner_cannot_leave: "Transfiere el equipo antes de salir.",
      restore_running: "Aún hay una importación en curso. Inténtalo de nuevo cuando termine.",
      import_empty: "No contiene tareas, eventos, contactos ni horas.",
      import_not_text:
        "No es texto legible ni un libro de Excel. Vuelve a exportarlo desde la otra app.",
      import_not_utf8:
        "No está guardado como UTF-8 y sus letras podrían leerse mal. En Excel, guárdalo como «CSV UTF-8». En otra app, elige UTF-8 al guardarlo o exportarlo.",
      import_name_not_utf8:
        "Un nombre de archivo de este ZIP no está en UTF-8 y podría leerse mal. Descomprímelo e importa sus archivos uno a uno.",
      import_spreadsheet:
        "Este formato no se puede leer. Guárdalo como libro de Excel (.xlsx) sin contraseña.",
      import_unrecognized:
        "No es una exportación que Daybranch conozca ni una tabla con una columna Título.",
      import_title_column_missing:
        "No tiene columna Título. Pon ese encabezado sobre los nombres de las tareas.",
      import_non_task_table:
        "Es una tabla de eventos o de totales de horas. Exporta el calendario como .ics y las horas como informe detallado de Toggl o Clockify.",
      import_invalid_quote:
        "Una fila tiene comillas sueltas. Corrígelas y vuelve a guardarlo como CSV.",
      import_partial_export:
        "Es solo una parte de una exportación de Daybranch. Elige el ZIP completo. Si se descomprimió, vuelve a comprimir la carpeta.",
      import_damaged: "Está incompleto o dañado. Vuelve a exportarlo desde la otra app.",
      import_too_large:
        "Una importación puede ocupar hasta 20 MB. Divídela en archivos más pequeños.",
      import_too_many_items:
        "Una importación puede tener hasta 50.000 elementos. Divídela en archivos más pequeños.",
      import_timeout: "La lectura tardó demasiado. Divide el archivo en otros más pequeños.",
      ...calendarErrors.es,
    },
  },
});
