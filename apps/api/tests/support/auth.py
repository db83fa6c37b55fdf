import re

from pwdlib.hashers.argon2 import Argon2Hasher

EMAIL = "ana@example.com"
NEW_EMAIL = "ana.novak@example.com"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different password"
# The production parameters take 64 MiB and a noticeable CPU time for each hash.
MINIMUM_COST_HASHER = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)
PASSWORD_HASH = MINIMUM_COST_HASHER.hash(PASSWORD)


async def sign_up(client, **fields):
    return await client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD} | fields)


async def sign_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def confirm_email(client, token, password=PASSWORD):
    return await client.post("/auth/confirm", json={"token": token, "password": password})


async def request_password_reset(client, email=EMAIL):
    return await client.post("/auth/forgot-password", json={"email": email})


async def reset_password(client, token, password=NEW_PASSWORD):
    return await client.post("/auth/reset-password", json={"token": token, "password": password})


async def change_email(account, new_email=NEW_EMAIL, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newEmail": new_email}
    return await account.client.post("/account/email", json=body)


async def is_token_accepted(client, token):
    response = await client.get("/sync", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code in (200, 401)
    return response.status_code == 200


def get_link_token(mail):
    return re.search(r"\?token=(\S+)", mail.text).group(1)
