from dev.sample_data.people import SAMPLE_PASSWORD
from tests.support.auth import sign_in


async def sign_in_as_sample_user(client):
    """Returns a token of the sample account that has rows in every table."""
    response = await sign_in(client, "ana@example.com", SAMPLE_PASSWORD)
    return response.raise_for_status().json()["token"]
