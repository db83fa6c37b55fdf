import pytest
from sqlalchemy import make_url

from daybranch.models.user import Tier
from tests.support.changes import build_instant
from tests.support.cli import run_command


async def set_tier(database_url, *arguments):
    return await run_command(database_url, "set-tier", *arguments)


async def test_grants_premium_without_an_expiry(account, database_url):
    cursor = await account.pull_cursor()

    await set_tier(database_url, account.email.upper(), "premium")

    user = (await account.pull_rows("users", cursor))[account.id]
    assert (user["tier"], user["premiumUntil"]) == ("premium", None)


async def test_grants_premium_for_a_number_of_days(account, database_url):
    await set_tier(database_url, account.email, "premium", "--days", "7")

    user = await account.pull_row("users", account.id)
    assert build_instant(days=6) < user["premiumUntil"] <= build_instant(days=7)


async def test_returns_an_account_to_the_free_tier(create_account, database_url):
    account = await create_account(tier=Tier.PREMIUM)

    await set_tier(database_url, account.email, "free")

    assert (await account.pull_row("users", account.id))["tier"] == "free"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["premium"], "No account has the address nobody@example.com"),
        (["free", "--days", "7"], "--days applies only to the premium tier"),
    ],
)
async def test_reports_invalid_arguments(database_url, arguments, expected_message):
    result = await set_tier(database_url, "nobody@example.com", *arguments)

    assert result.exit_code != 0
    assert expected_message in result.output


async def test_reports_a_missing_database_url():
    result = await set_tier(None, "ana@example.com", "premium")

    assert "Set DATABASE_URL" in result.output


async def test_reports_a_missing_database(database_url):
    missing_url = make_url(database_url).set(database="daybranch_missing")

    result = await set_tier(
        missing_url.render_as_string(hide_password=False), "ana@example.com", "premium"
    )

    assert "PostgreSQL refused the command" in result.output
