"""The base of the models that describe JSON written by other apps."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, model_validator

from daybranch.formats.decoding import normalize_text
from daybranch.formats.keywords import normalize_keyword

# Escapes such as \u0000 survive the normalization of the file's text.
Text = Annotated[
    str, BeforeValidator(lambda value: normalize_text(str(value)).strip() if value else "")
]
Keyword = Annotated[Text, AfterValidator(normalize_keyword)]
"""An enumerated value, normalized for comparison: `commentCard` becomes `commentcard`."""


class ExportModel(BaseModel):
    """Ignores unknown keys, and gives a key whose value is `null` its default."""

    @model_validator(mode="before")
    @classmethod
    def drop_nulls(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {key: value for key, value in data.items() if value is not None}
