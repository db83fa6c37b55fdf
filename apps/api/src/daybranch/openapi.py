"""Writes the API's OpenAPI document to `openapi.json` in the server's root directory."""

import json
from pathlib import Path

from daybranch.main import create_base_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_base_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
