import json

from tests.support.exports import download_export, read_export
from tests.support.import_files import build_archive
from tests.support.imports import import_file


async def copy_account(source, target):
    """Imports an export of `source` into `target`, and returns the result."""
    return await import_file(target, await download_export(source))


async def build_edited_export(account, edit_data):
    """Returns an export whose parsed `data.json` was passed to `edit_data`."""
    members = await read_export(account)
    data = json.loads(members["data.json"])
    edit_data(data)
    return build_archive(members | {"data.json": json.dumps(data)})


async def build_export_with_fields(account, table, **fields):
    """Returns an export in which the first row of `table` has `fields`."""
    return await build_edited_export(account, lambda data: data[table][0].update(fields))


def get_changed_counts(result):
    """Returns the counts of new and of updated rows that are not zero."""
    return tuple(
        {name: count for name, count in result[field].items() if count}
        for field in ("counts", "updatedCounts")
    )


def list_result_warnings(result):
    return [
        (warning["code"], item["name"], item["value"])
        for warning in result["warnings"]
        for item in warning["items"]
    ]
