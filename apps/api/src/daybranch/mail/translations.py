"""The text of every e-mail. Subjects have no placeholders, so user text never becomes a header."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MailText:
    subject: str
    body: str
    action_label: str
    footer: str


@dataclass(frozen=True)
class Translation:
    language: str
    link_hint: str
    confirmation: MailText
    password_reset: MailText
    password_changed: MailText
    email_changed: MailText
    invitation: MailText
    unread_messages: MailText
    assignment_summary: str
    comment_summary: str


ENGLISH = Translation(
    language="en",
    link_hint="If the button doesn't work, open this link:",
    confirmation=MailText(
        subject="Confirm your e-mail for Daybranch",
        body="Confirm that this address is yours. Then you can work with colleagues.",
        action_label="Confirm my e-mail",
        footer="The link works once, for 7 days. If you don't use Daybranch, "
        "you can ignore this e-mail.",
    ),
    password_reset=MailText(
        subject="Reset your Daybranch password",
        body="Forgot your password? Choose a new one and carry on where you left off.",
        action_label="Choose a new password",
        footer="The link works once, for one hour. If you didn't ask for it, "
        "ignore this e-mail and your password stays the same.",
    ),
    password_changed=MailText(
        subject="Your Daybranch password was changed",
        body="Your password was just changed and your other devices were signed out. "
        "If that wasn't you, reset your password now.",
        action_label="Reset my password",
        footer="If it was you, there's nothing more to do.",
    ),
    email_changed=MailText(
        subject="Your Daybranch e-mail was changed",
        body="You now sign in to Daybranch with {new_email}. "
        "We won't write to this address any more.",
        action_label="Open Daybranch",
        footer="If that wasn't you, someone knows your password. "
        "Tell your Daybranch administrator right away.",
    ),
    invitation=MailText(
        subject="You're invited to a team on Daybranch",
        body="{inviter_name} invited you to “{team_name}”, to share tasks and follow them "
        "to the finish. Sign in or create an account with this address and confirm it. "
        "The invitation is under More, then Team.",
        action_label="See the invitation",
        footer="If you don't want to join, you can ignore this e-mail.",
    ),
    unread_messages=MailText(
        subject="News from your team on Daybranch",
        body="Here's what happened while you were away.",
        action_label="Open my messages",
        footer="You can turn these e-mails off in Daybranch under More, then Settings.",
    ),
    assignment_summary="{actor_name} assigned you “{subject}”",
    comment_summary="{actor_name} commented on “{subject}”",
)

GERMAN = Translation(
    language="de",
    link_hint="Falls die Schaltfläche nicht funktioniert, öffne diesen Link:",
    confirmation=MailText(
        subject="Bestätige deine E-Mail-Adresse für Daybranch",
        body="Bestätige, dass diese Adresse dir gehört. Danach kannst du im Team arbeiten.",
        action_label="E-Mail-Adresse bestätigen",
        footer="Der Link gilt 7 Tage und funktioniert nur einmal. Wenn du Daybranch nicht "
        "nutzt, kannst du diese E-Mail ignorieren.",
    ),
    password_reset=MailText(
        subject="Setze dein Daybranch-Passwort zurück",
        body="Passwort vergessen? Wähle ein neues und mach da weiter, wo du aufgehört hast.",
        action_label="Neues Passwort wählen",
        footer="Der Link gilt eine Stunde und funktioniert nur einmal. Wenn du ihn nicht "
        "angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt dann unverändert.",
    ),
    password_changed=MailText(
        subject="Dein Daybranch-Passwort wurde geändert",
        body="Dein Passwort wurde gerade geändert und deine anderen Geräte wurden abgemeldet. "
        "Wenn du das nicht warst, setze dein Passwort jetzt zurück.",
        action_label="Passwort zurücksetzen",
        footer="Wenn du es warst, musst du nichts weiter tun.",
    ),
    email_changed=MailText(
        subject="Deine E-Mail-Adresse für Daybranch wurde geändert",
        body="Du meldest dich bei Daybranch ab jetzt mit {new_email} an. "
        "An diese Adresse schreiben wir nicht mehr.",
        action_label="Daybranch öffnen",
        footer="Wenn du das nicht warst, kennt jemand dein Passwort. "
        "Wende dich sofort an deine Daybranch-Administration.",
    ),
    invitation=MailText(
        subject="Du bist in ein Team auf Daybranch eingeladen",
        body="{inviter_name} lädt dich zu „{team_name}“ ein, um Aufgaben zu teilen und "
        "gemeinsam zu erledigen. Melde dich mit dieser Adresse an oder erstelle ein Konto und "
        "bestätige sie. Die Einladung findest du unter „Mehr“ bei „Team“.",
        action_label="Einladung ansehen",
        footer="Wenn du nicht beitreten möchtest, kannst du diese E-Mail ignorieren.",
    ),
    unread_messages=MailText(
        subject="Neues aus deinem Team auf Daybranch",
        body="Das ist passiert, während du weg warst.",
        action_label="Nachrichten öffnen",
        footer="Du kannst diese E-Mails in Daybranch unter „Mehr“ bei „Einstellungen“ abschalten.",
    ),
    assignment_summary="{actor_name} hat dir „{subject}“ zugewiesen",
    comment_summary="{actor_name} hat „{subject}“ kommentiert",
)

SPANISH = Translation(
    language="es",
    link_hint="Si el botón no funciona, abre este enlace:",
    confirmation=MailText(
        subject="Confirma tu correo para Daybranch",
        body="Confirma que esta dirección es tuya. Así podrás trabajar en equipo.",
        action_label="Confirmar mi correo",
        footer="El enlace sirve una sola vez y caduca en 7 días. Si no usas Daybranch, "
        "puedes ignorar este correo.",
    ),
    password_reset=MailText(
        subject="Restablece tu contraseña de Daybranch",
        body="¿Olvidaste tu contraseña? Elige una nueva y sigue donde lo dejaste.",
        action_label="Elegir una contraseña nueva",
        footer="El enlace sirve una sola vez y caduca en una hora. Si no lo pediste, "
        "ignora este correo y tu contraseña seguirá igual.",
    ),
    password_changed=MailText(
        subject="Tu contraseña de Daybranch ha cambiado",
        body="Tu contraseña acaba de cambiar y se cerró la sesión en tus otros dispositivos. "
        "Si no fuiste tú, restablece tu contraseña ahora.",
        action_label="Restablecer mi contraseña",
        footer="Si fuiste tú, no tienes que hacer nada más.",
    ),
    email_changed=MailText(
        subject="Tu correo de Daybranch ha cambiado",
        body="Desde ahora inicias sesión en Daybranch con {new_email}. "
        "Ya no escribiremos a esta dirección.",
        action_label="Abrir Daybranch",
        footer="Si no fuiste tú, alguien conoce tu contraseña. "
        "Avisa cuanto antes a quien administra tu Daybranch.",
    ),
    invitation=MailText(
        subject="Te han invitado a un equipo en Daybranch",
        body="{inviter_name} te invita a «{team_name}» para compartir tareas y seguirlas "
        "hasta el final. Inicia sesión o crea una cuenta con esta dirección y confírmala. "
        "La invitación está en Más, dentro de Equipo.",
        action_label="Ver la invitación",
        footer="Si no quieres unirte, puedes ignorar este correo.",
    ),
    unread_messages=MailText(
        subject="Novedades de tu equipo en Daybranch",
        body="Esto es lo que pasó mientras no estabas.",
        action_label="Abrir mis mensajes",
        footer="Puedes desactivar estos correos en Daybranch, en Más, dentro de Ajustes.",
    ),
    assignment_summary="{actor_name} te asignó «{subject}»",
    comment_summary="{actor_name} comentó en «{subject}»",
)

TRANSLATIONS_BY_LANGUAGE = {
    translation.language: translation for translation in (ENGLISH, GERMAN, SPANISH)
}


def get_translation(locale: str) -> Translation:
    """Returns the translation for the language of the BCP 47 tag `locale`, or else English."""
    language = locale.partition("-")[0].lower()
    return TRANSLATIONS_BY_LANGUAGE.get(language, ENGLISH)
