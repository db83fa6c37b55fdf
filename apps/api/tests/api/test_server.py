import pytest


async def test_unknown_path_has_an_error_body(client):
    assert (await client.get("/invoices")).json() == {"code": "not_found", "detail": "Not Found"}


async def test_malformed_json_is_an_invalid_request(account):
    response = await account.client.post(
        "/sync", content="{", headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("https://daybranch.example.com", True), ("https://other.example.com", False)],
)
async def test_cors_allows_only_the_origin_of_the_web_version(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


@pytest.mark.parametrize("path", ["/sync", "/invoices"])
async def test_a_response_must_not_be_cached(account, path):
    assert (await account.client.get(path)).headers["Cache-Control"] == "no-store"
