import asyncio
from datetime import datetime, timedelta

import pytest

from daybranch.core.clock import get_current_time
from daybranch.models.user import Tier
from tests.support.auth import confirm_email, get_link_token
from tests.support.changes import build_create, build_instant, list_reasons
from tests.support.clock import get_time_after, set_clock_offset
from tests.support.files import create_file
from tests.support.responses import get_error, list_status_codes


async def get_plan(account):
    return (await account.client.get("/billing/plan")).raise_for_status().json()


async def start_trial(account):
    return await account.client.post("/billing/trial")


async def purchase_tier(account, tier="premium"):
    return await account.client.post("/billing/purchase", json={"tier": tier})


async def cancel_tier(account):
    return await account.client.post("/billing/cancel")


def count_days_until(instant):
    return round((datetime.fromisoformat(instant) - get_current_time()) / timedelta(days=1))


async def test_reports_the_limits_of_both_tiers(account):
    free_limits = {
        "openTaskLimit": 30,
        "storageLimitBytes": 100 * 1024**2,
        "rowLimit": 200_000,
        "textLimitBytes": 50 * 1024**2,
        "maxFileBytes": 50 * 1024**2,
    }

    plan = await get_plan(account)

    assert plan.items() >= free_limits.items()
    assert plan["freeLimits"] == free_limits
    assert plan["premiumLimits"]["openTaskLimit"] is None
    assert plan["premiumLimits"]["storageLimitBytes"] == 10 * 1024**3


async def test_reports_the_callers_usage(account, create_account):
    await create_file(await create_account())
    await create_file(account)
    await account.create("tasks")
    await account.create("tasks", status="done", completedAt=build_instant())

    plan = await get_plan(account)

    [version] = (await account.pull_rows("fileVersions")).values()
    assert (plan["openTaskCount"], plan["storageUsedBytes"]) == (1, version["sizeBytes"])


class TestTrial:
    async def test_lasts_30_days(self, account):
        plan = (await start_trial(account)).json()

        assert (plan["tier"], count_days_until(plan["trialEndsAt"])) == ("trial", 30)

    async def test_needs_a_confirmed_address(self, create_account):
        account = await create_account(email_confirmed=False)

        assert (await get_plan(account))["trialEligibility"] == "email_not_confirmed"
        assert get_error(await start_trial(account)) == (403, "email_not_confirmed")

    async def test_becomes_available_on_confirmation(self, client, create_account, mailer):
        account = await create_account(email_confirmed=False)
        await account.client.post("/auth/resend-confirmation")

        await confirm_email(client, get_link_token(mailer.sent[0]))

        assert (await get_plan(account))["trialEligibility"] == "eligible"

    async def test_is_granted_once_even_concurrently(self, account):
        responses = await asyncio.gather(start_trial(account), start_trial(account))

        assert list_status_codes(responses) == [200, 409]

    async def test_cannot_restart_after_a_cancellation(self, account):
        await start_trial(account)
        await cancel_tier(account)

        assert get_error(await start_trial(account)) == (409, "trial_already_used")

    async def test_does_not_replace_premium(self, account):
        await purchase_tier(account)

        assert get_error(await start_trial(account)) == (409, "already_premium")

    async def test_expires_without_the_job(self, app, account):
        await start_trial(account)
        set_clock_offset(app, days=30)

        plan = await get_plan(account)

        assert (plan["tier"], plan["openTaskLimit"]) == ("free", 30)


class TestPurchase:
    async def test_a_device_pulls_the_new_limits(self, account):
        cursor = await account.pull_cursor()

        await purchase_tier(account)

        user = (await account.pull_rows("users", cursor))[account.id]
        assert (user["tier"], user["openTaskLimit"]) == ("premium", None)

    async def test_grants_30_days_even_when_repeated(self, account):
        await purchase_tier(account)

        assert count_days_until((await purchase_tier(account)).json()["premiumUntil"]) == 30

    @pytest.mark.parametrize(
        "premium_until", [None, get_time_after(days=365)], ids=["none", "year"]
    )
    async def test_does_not_shorten_a_longer_grant(self, create_account, premium_until):
        account = await create_account(tier=Tier.PREMIUM, premium_until=premium_until)
        expected_plan = await get_plan(account)

        assert (await purchase_tier(account)).json() == expected_plan

    async def test_is_rejected_without_self_service(self, account, settings, monkeypatch):
        monkeypatch.setattr(settings, "self_service_upgrade", False)

        assert get_error(await purchase_tier(account)) == (403, "upgrade_unavailable")
        plan = await get_plan(account)
        assert (plan["tier"], plan["isSelfServiceUpgradeEnabled"]) == ("free", False)

    @pytest.mark.parametrize("tier", ["trial", "gold", None])
    async def test_rejects_any_other_tier(self, account, tier):
        assert get_error(await purchase_tier(account, tier)) == (422, "invalid_request")


async def test_a_downgrade_keeps_existing_tasks_and_blocks_new_ones(account):
    await purchase_tier(account)
    await account.apply(*(build_create("tasks") for _ in range(31)))

    plan = (await cancel_tier(account)).json()

    assert (plan["tier"], plan["openTaskCount"]) == ("free", 31)
    assert list_reasons(await account.push(build_create("tasks"))) == ["open_task_limit"]
