import asyncio
import sys

from dev.seed import seed_database
from dev.server_process import API_DIRECTORY
from tests.support.sample_data import sign_in_as_sample_user

SCHEMATHESIS_OPTIONS = [
    "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
    "--phases=fuzzing",
    "--max-examples=5",
    "--seed=1",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--no-color",
    # Signing out would revoke the token of the remaining requests.
    "--exclude-path=/auth/signout",
    # The server would contact the generated address.
    "--exclude-path=/calendar-subscriptions",
]


async def test_generated_requests_get_responses_that_match_the_schema(
    client, settings, server_address, tmp_path
):
    await seed_database(settings)
    token = await sign_in_as_sample_user(client)

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", API_DIRECTORY / "openapi.json"),
        f"--url=http://{server_address}",
        f"--header=Authorization: Bearer {token}",
        *SCHEMATHESIS_OPTIONS,
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
