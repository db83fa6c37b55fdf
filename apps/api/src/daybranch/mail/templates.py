from collections.abc import Sequence
from dataclasses import dataclass
from urllib.parse import urlencode

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from daybranch.mail.mailer import OutgoingMail
from daybranch.mail.translations import MailText, Translation, get_translation
from daybranch.models.message import Message, MessageKind
from daybranch.models.user import User

# The web version serves it.
LOGO_PATH = "/icons/icon-192.png"

_layouts = Environment(
    loader=PackageLoader("daybranch.mail", "layouts"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class _ListItem:
    summary: str
    excerpt: str


def build_confirmation_mail(user: User, *, token: str, public_url: str) -> OutgoingMail:
    translation = get_translation(user.locale)
    path = f"/confirm?token={token}"
    return _render_mail(user.email, translation, translation.confirmation, public_url, path)


def build_password_reset_mail(user: User, *, token: str, public_url: str) -> OutgoingMail:
    translation = get_translation(user.locale)
    path = f"/reset-password?token={token}"
    return _render_mail(user.email, translation, translation.password_reset, public_url, path)


def build_password_changed_mail(user: User, *, public_url: str) -> OutgoingMail:
    translation = get_translation(user.locale)
    path = "/forgot-password"
    return _render_mail(user.email, translation, translation.password_changed, public_url, path)


def build_email_changed_mail(user: User, *, new_email: str, public_url: str) -> OutgoingMail:
    """Builds the notice to `user.email`, which is about to be replaced by `new_email`."""
    translation = get_translation(user.locale)
    return _render_mail(
        user.email, translation, translation.email_changed, public_url, "", new_email=new_email
    )


def build_invitation_mail(
    *,
    recipient: str,
    has_account: bool,
    locale: str,
    inviter_name: str,
    team_name: str,
    public_url: str,
) -> OutgoingMail:
    translation = get_translation(locale)
    path = "/team" if has_account else "/sign-up"
    return _render_mail(
        recipient,
        translation,
        translation.invitation,
        public_url,
        f"{path}?{urlencode({'email': recipient})}",
        inviter_name=inviter_name,
        team_name=team_name,
    )


def build_unread_messages_mail(
    *, recipient: str, locale: str, messages: Sequence[Message], public_url: str
) -> OutgoingMail:
    """Builds one e-mail that lists `messages`, each an assignment or a comment."""
    translation = get_translation(locale)
    summaries_by_kind = {
        MessageKind.TASK_ASSIGNED: translation.assignment_summary,
        MessageKind.COMMENT: translation.comment_summary,
    }
    items = [
        _ListItem(
            summary=summaries_by_kind[message.kind].format(
                actor_name=message.actor_name, subject=message.subject
            ),
            excerpt=message.text,
        )
        for message in messages
    ]
    path = "/messages"
    return _render_mail(
        recipient, translation, translation.unread_messages, public_url, path, items
    )


def _render_mail(
    recipient: str,
    translation: Translation,
    text: MailText,
    public_url: str,
    action_path: str,
    items: Sequence[_ListItem] = (),
    **body_values: str,
) -> OutgoingMail:
    variables = {
        "translation": translation,
        "text": text,
        "body": text.body.format(**body_values),
        "items": items,
        "action_url": public_url + action_path,
        "logo_url": public_url + LOGO_PATH,
    }
    return OutgoingMail(
        recipient=recipient,
        subject=text.subject,
        text=_layouts.get_template("mail.txt.jinja").render(variables),
        html=_layouts.get_template("mail.html.jinja").render(variables),
    )
