import pytest

from daybranch.mail.templates import (
    build_email_changed_mail,
    build_invitation_mail,
    build_unread_messages_mail,
)
from daybranch.mail.translations import TRANSLATIONS_BY_LANGUAGE
from daybranch.models.message import Message, MessageKind
from daybranch.models.user import User

PUBLIC_URL = "https://daybranch.example.com"
RECIPIENT = "sam@example.com"


@pytest.fixture(params=TRANSLATIONS_BY_LANGUAGE)
def locale(request):
    return request.param


def build_invitation(locale="en", team_name="Studio North", has_account=True):
    return build_invitation_mail(
        recipient=RECIPIENT,
        has_account=has_account,
        locale=locale,
        inviter_name="Ana Novak",
        team_name=team_name,
        public_url=PUBLIC_URL,
    )


def assert_mail_contains(mail, *expected_texts):
    for expected_text in expected_texts:
        assert expected_text in mail.text
        assert expected_text in mail.html


def test_an_invitation_names_the_inviter_and_the_team(locale):
    assert_mail_contains(
        build_invitation(locale), "Ana Novak", "Studio North", f"{PUBLIC_URL}/team"
    )


def test_an_invitation_without_an_account_opens_sign_up_with_the_address():
    mail = build_invitation(has_account=False)

    assert_mail_contains(mail, f"{PUBLIC_URL}/sign-up?email=sam%40example.com")


def test_an_email_shows_the_logo_from_the_public_address():
    assert f'<img src="{PUBLIC_URL}/icons/icon-192.png"' in build_invitation().html


def test_a_change_notice_names_the_new_address(locale):
    user = User(email=RECIPIENT, locale=locale)

    mail = build_email_changed_mail(user, new_email="new@example.com", public_url=PUBLIC_URL)

    assert_mail_contains(mail, "new@example.com")


def test_an_unread_messages_email_lists_each_message(locale):
    messages = [
        Message(kind=MessageKind.TASK_ASSIGNED, actor_name="Lina", subject="Photos", text=""),
        Message(kind=MessageKind.COMMENT, actor_name="Jonas", subject="Budget", text="By three."),
    ]

    mail = build_unread_messages_mail(
        recipient=RECIPIENT, locale=locale, messages=messages, public_url=PUBLIC_URL
    )

    assert_mail_contains(mail, "Lina", "Photos", "Jonas", "Budget", "By three.")


def test_user_text_is_escaped_in_html_only():
    mail = build_invitation(team_name="<b>{R&D}</b>")

    assert "&lt;b&gt;{R&amp;D}&lt;/b&gt;" in mail.html
    assert "<b>{R&D}</b>" in mail.text
