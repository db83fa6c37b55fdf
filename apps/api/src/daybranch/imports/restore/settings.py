"""Restores the fields of the user row that a device may write. The tier is not among them."""

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from daybranch.formats.export_archive import JsonRow
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.models.base import Fields
from daybranch.models.user import User
from daybranch.schemas.users import UserPayload

# The user chose a name at sign-up, and a timer that ran during the export is long outdated.
_SETTING_FIELDS = {
    name
    for name in UserPayload.__optional_keys__
    if name != "display_name" and not name.startswith("timer_")
}
_WORKDAY_FIELDS = ("workday_start_minute", "workday_end_minute")

_payload_adapter = TypeAdapter(UserPayload)


def parse_settings(user_row: JsonRow) -> Fields:
    """Raises `ValidationError`."""
    json_names = user_row.keys() & {"updatedAt", *map(to_camel, _SETTING_FIELDS)}
    payload = _payload_adapter.validate_python({name: user_row[name] for name in json_names})
    return {name: value for name, value in payload.items() if name in _SETTING_FIELDS}


def plan_settings(user: User, settings: Fields, warnings: WarningLog) -> Fields:
    """Returns the `settings` that differ from those of `user`, except those that `user` changed."""
    changes = {
        name: value
        for name, value in settings.items()
        if name not in user.field_timestamps and value != getattr(user, name)
    }
    start_minute, end_minute = (changes.get(name, getattr(user, name)) for name in _WORKDAY_FIELDS)
    if end_minute <= start_minute:
        changes = {name: value for name, value in changes.items() if name not in _WORKDAY_FIELDS}
    currency = settings.get("currency")
    if currency and currency != changes.get("currency", user.currency):
        warnings.add(ImportWarningCode.CURRENCY_DIFFERS, currency)
    return changes
