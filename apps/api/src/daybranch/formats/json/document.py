"""Parses a JSON export, and validates it against the model of its source."""

import json
import re
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from daybranch.formats.errors import MalformedFileError

_JSON_START = re.compile(r'\s*(\{\s*["}]|\[\s*[{\]])')

Model = TypeVar("Model", bound=BaseModel)


def is_json(text: str) -> bool:
    return bool(_JSON_START.match(text))


def parse_json_object(text: str) -> dict[str, Any]:
    """Returns `{}` if the top-level value is not an object."""
    try:
        document = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise MalformedFileError(f"the JSON file cannot be read: {error}") from error
    return document if isinstance(document, dict) else {}


def validate_document(model: type[Model], document: dict[str, Any]) -> Model:
    try:
        return model.model_validate(document)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        path = ".".join(map(str, first_error["loc"]))
        raise MalformedFileError(f"the JSON value {path}: {first_error['msg']}") from error
