import asyncio
import os
from contextlib import suppress

from httpx import TransportError

from daybranch.core.units import MEGABYTE
from daybranch.files.cleanup import delete_due_objects
from tests.support.changes import build_create, create_id
from tests.support.clock import get_time_after
from tests.support.files import download_version, upload_version
from tests.support.polling import wait_until

BATCH_SIZE = 20
SENDER_COUNT = 4
ACKNOWLEDGED_COUNT_BEFORE_KILL = 5


async def send_until_killed(server, build_item, send_item):
    """Kills `server` during concurrent requests. Returns the sent and the acknowledged items."""
    sent_items, acknowledged_items = [], []

    async def send_items():
        with suppress(TransportError):
            while True:
                sent_items.append(item := build_item())
                await send_item(item)
                acknowledged_items.append(item)

    async with asyncio.TaskGroup() as task_group:
        for _ in range(SENDER_COUNT):
            task_group.create_task(send_items())
        await wait_until(lambda: len(acknowledged_items) >= ACKNOWLEDGED_COUNT_BEFORE_KILL)
        server.kill()
    return sent_items, acknowledged_items


def build_batch():
    return [build_create("tasks") for _ in range(BATCH_SIZE)]


def collect_row_ids(batches):
    return {change["rowId"] for batch in batches for change in batch}


def build_upload():
    return {"file_id": create_id(), "uploadId": create_id(), "content": os.urandom(2 * MEGABYTE)}


async def send_upload(account, upload):
    (await upload_version(account, **upload)).raise_for_status()


async def test_a_kill_during_pushes_loses_and_duplicates_nothing(create_account, start_server):
    account, server = await create_account(tier="premium"), await start_server()
    device = server.connect_account(account)

    sent_batches, acknowledged_batches = await send_until_killed(
        server, build_batch, lambda batch: device.apply(*batch)
    )
    for batch in sent_batches:
        if batch not in acknowledged_batches:
            await account.apply(*batch)

    assert (await account.pull_rows("tasks")).keys() == collect_row_ids(sent_batches)


async def test_a_kill_during_uploads_loses_and_duplicates_nothing(
    create_account, start_server, job_context, storage_directory
):
    account, server = await create_account(tier="premium"), await start_server()
    device = server.connect_account(account)

    sent_uploads, acknowledged_uploads = await send_until_killed(
        server, build_upload, lambda upload: send_upload(device, upload)
    )
    for upload in sent_uploads:
        if upload not in acknowledged_uploads:
            await send_upload(account, upload)
    await delete_due_objects(job_context, get_time_after(hours=1))

    for upload in sent_uploads:
        assert (await download_version(account, upload["file_id"])).content == upload["content"]
    assert len(list(storage_directory.iterdir())) == len(sent_uploads)
