import pytest

from daybranch.billing.jobs import expire_tiers, send_expiry_warnings
from daybranch.models.user import Tier
from tests.support.clock import get_time_after, set_clock_offset
from tests.support.teams import list_message_types


@pytest.fixture(params=[(Tier.TRIAL, "trial_ends_at"), (Tier.PREMIUM, "premium_until")])
async def subscriber(request, create_account):
    """An account whose tier expires in 10 days."""
    tier, expiry_column = request.param
    return await create_account(tier=tier, **{expiry_column: get_time_after(days=10)})


async def run_jobs_after(job_context, **offset):
    for job in (send_expiry_warnings, expire_tiers):
        await job(job_context, get_time_after(**offset))


async def test_sends_nothing_more_than_three_days_ahead(subscriber, job_context):
    await run_jobs_after(job_context, days=6, hours=23)

    assert await list_message_types(subscriber, ref_id=None) == []


async def test_warns_once_three_days_ahead(subscriber, job_context):
    await run_jobs_after(job_context, days=7)
    await run_jobs_after(job_context, days=8)

    assert await list_message_types(subscriber, ref_id=None) == ["plan_expiring"]


async def test_warns_again_before_a_renewal_expires(app, subscriber, job_context):
    await run_jobs_after(job_context, days=8)
    set_clock_offset(app, days=9)
    await subscriber.client.post("/billing/purchase", json={"tier": "premium"})

    await run_jobs_after(job_context, days=37)

    assert await list_message_types(subscriber, ref_id=None) == ["plan_expiring"] * 2


async def test_reports_the_expiry_once(subscriber, job_context):
    await run_jobs_after(job_context, days=10)
    await run_jobs_after(job_context, days=11)

    assert await list_message_types(subscriber, ref_id=None) == ["plan_expired"]


async def test_a_device_pulls_the_free_tier_after_the_expiry(subscriber, job_context):
    cursor = await subscriber.pull_cursor()

    await run_jobs_after(job_context, days=10)

    assert (await subscriber.pull_rows("users", cursor))[subscriber.id]["tier"] == "free"


async def test_premium_without_an_end_date_never_expires(create_account, job_context):
    account = await create_account(tier=Tier.PREMIUM, trial_ends_at=get_time_after(days=-1))

    await run_jobs_after(job_context, days=1000)

    assert (await account.pull_row("users", account.id))["tier"] == "premium"
