import json
from uuid import uuid4

import pytest
from sqlalchemy import Column

from daybranch.openapi import get_column_defaults, render_openapi_document


@pytest.mark.parametrize(
    ("default", "expected"), [(4, 4), (False, False), (list, []), (None, None)]
)
def test_a_constant_default_is_published(default, expected):
    assert get_column_defaults([Column("value", default=default)]) == {"value": expected}


@pytest.mark.parametrize("default", [None, uuid4])
def test_a_required_or_generated_value_has_no_default(default):
    assert get_column_defaults([Column("value", default=default, nullable=False)]) == {}


def test_a_default_that_only_the_database_has_is_an_error():
    with pytest.raises(ValueError, match="needs a default"):
        get_column_defaults([Column("value", server_default="0")])


def test_a_row_schema_has_the_default_of_its_column():
    schemas = json.loads(render_openapi_document())["components"]["schemas"]

    assert schemas["UserRead"]["properties"]["timeFormat"]["default"] == "24h"
