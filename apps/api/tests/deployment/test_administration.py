import re

from daybranch.core.settings import Settings
from dev.server_process import API_DIRECTORY
from tests.support.cli import run_command


async def test_renew_epoch_changes_the_epoch_of_the_next_pull(account, database_url):
    page = await account.pull()

    await run_command(database_url, "renew-epoch")

    assert (await account.pull(page["cursor"]))["databaseEpoch"] != page["databaseEpoch"]


def test_the_example_environment_lists_every_setting():
    example = (API_DIRECTORY.parents[1] / ".env.example").read_text()

    listed_names = set(re.findall(r"^(?:# )?(\w+)=", example.lower(), re.MULTILINE))

    assert Settings.model_fields.keys() - listed_names == set()
