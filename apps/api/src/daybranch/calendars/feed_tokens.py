"""A feed token is the feed id plus its HMAC, so it can be recomputed and is not stored."""

import hmac
from uuid import UUID

_ID_LENGTH = 32
_SIGNATURE_LENGTH = 32


def encode_token(feed_id: UUID, secret_key: str) -> str:
    signature = hmac.digest(secret_key.encode(), b"calendar-feed:" + feed_id.bytes, "sha256")
    return feed_id.hex + signature.hex()[:_SIGNATURE_LENGTH]


def decode_token(token: str, secret_key: str) -> UUID | None:
    """Returns the feed's id, or `None` if `token` is malformed or its signature is wrong."""
    try:
        feed_id = UUID(token[:_ID_LENGTH])
    except ValueError:
        return None
    expected_token = encode_token(feed_id, secret_key)
    return feed_id if hmac.compare_digest(token.encode(), expected_token.encode()) else None
