from daybranch.auth.passwords import hash_password


async def test_a_password_is_hashed_with_argon2id_and_64_mib():
    assert (await hash_password("correct horse")).startswith("$argon2id$v=19$m=65536,t=3,")
