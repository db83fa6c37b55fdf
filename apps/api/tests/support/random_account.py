"""Fills an account through the API. The payload schemas drive it, so it writes new fields too."""

from datetime import UTC, datetime, timedelta
from random import Random

from daybranch.schemas.base import format_instant
from daybranch.sync.writable_tables import RULES_BY_TABLE
from tests.support.changes import build_anchor, build_create, build_delete
from tests.support.files import delete_version, upload_version
from tests.support.series import create_series

ROW_COUNT = 12
WORDS = ["plan", "Größe", "=A1", '"a"', "C:\\new", "🌿", "\n", '],"events":[', "e\u0301", "\u2028"]
CHOICES = {
    "timeZone": ["Europe/Berlin", "America/Denver"],
    "locale": ["de-DE", "es"],
    "currency": ["EUR", "JPY"],
    "recurrenceRule": [None, "FREQ=DAILY", "FREQ=MONTHLY;BYMONTHDAY=-1"],
    "workdayStartMinute": [0, 450],
    "workdayEndMinute": [900, 1440],
    "assigneeId": [None],
    "seriesId": [None],
    "splitIds": [[]],
    "statementExcludedEntryIds": [[]],
    "status": ["open"],
}
# These are instructions to the sync engine.
UNWRITTEN_FIELDS = {
    *("updatedAt", "deletedAt", "base", "occurrenceExclusions"),
    *("baseNotesHash", "dismissedNotesHash"),
}


class RandomAccount:
    def __init__(self, account, seed):
        self.account = account
        self.random = Random(seed)
        self.ids = {}

    async def create_rows(self):
        settings = self._build_fields("users")
        settings = {name: value for name, value in settings.items() if not name.startswith("timer")}
        await self.account.update("users", self.account.id, **settings)
        for table in ("contexts", "contacts", "tasks"):
            await self._create_table_rows(table)
        await self._upload_files()
        for table in ("events", "diaryEntries", "comments"):
            await self._create_table_rows(table)
        series, _ = await create_series(self.account)
        await series.split_occurrence("01-19")
        await series.split_following("01-26", count=2)
        await self.account.apply(
            *(
                build_delete(table, row_id)
                for table, ids in self.ids.items()
                for row_id in self.random.sample(ids, 2)
            )
        )

    async def _create_table_rows(self, table):
        changes = []
        for _ in range(ROW_COUNT):
            changes.append(build_create(table, **self._build_fields(table)))
            self.ids.setdefault(table, []).append(changes[-1]["rowId"])
        await self.account.apply(*changes)

    async def _upload_files(self):
        self.ids["files"] = []
        for _ in range(ROW_COUNT // 2):
            file_id = None
            for extension in self.random.choices([".pdf", ".csv", ""], k=self.random.randint(1, 3)):
                response = await upload_version(
                    self.account,
                    file_id,
                    self.random.randbytes(self.random.randrange(2000)),
                    name=self._build_text() + extension,
                    taskId=self.random.choice(self.ids["tasks"]),
                )
                file_id = response.raise_for_status().json()["fileId"]
            if response.json()["version"] == 3:
                (await delete_version(self.account, file_id, 1)).raise_for_status()
            self.ids["files"].append(file_id)

    def _build_fields(self, table):
        schema = RULES_BY_TABLE[table].payload_adapter.json_schema()
        self.definitions = schema.get("$defs")
        self.table = table
        fields = self._build_value("", schema)
        start = self._choose_instant()
        end = start + timedelta(minutes=self.random.randint(1, 600))
        if fields.get("allDay"):
            start = start.replace(hour=0, minute=0, second=0, microsecond=0)
            end = start + timedelta(days=1)
        dependent_fields = {
            **dict.fromkeys(("start", "scheduledStart"), format_instant(start)),
            **dict.fromkeys(("end", "scheduledEnd"), format_instant(end)),
            "repeatAnchor": self.random.choice([None, build_anchor(dueDate=f"{start:%Y-%m-%d}")]),
        }
        return {name: dependent_fields.get(name, value) for name, value in fields.items()}

    def _build_value(self, name, schema):
        if name in CHOICES:
            return self.random.choice(CHOICES[name])
        match schema:
            case {"$ref": path}:
                return self._build_value(name, self.definitions[path.rpartition("/")[2]])
            case {"anyOf": options}:
                return self._build_value(name, self.random.choice(options))
            case {"properties": properties}:
                names = [key for key in properties if key not in UNWRITTEN_FIELDS]
                return {key: self._build_value(key, properties[key]) for key in names}
            case {"items": item}:
                return [self._build_value(name, item) for _ in range(self.random.randint(1, 2))]
            case {"enum": values}:
                return self.random.choice(values)
        return self._build_scalar(name, schema)

    def _build_scalar(self, name, schema):
        match schema.get("format", schema["type"]):
            case "uuid":
                table = self.table if name == "parentId" else f"{name.partition('Id')[0]}s"
                return self.random.choice(self.ids.get(table, [None]))
            case "date-time":
                return format_instant(self._choose_instant())
            case "date":
                return f"{self._choose_instant():%Y-%m-%d}"
            case "string":
                return self._build_text()
            case "integer":
                return self.random.randint(schema["minimum"], schema["maximum"])
            case "boolean":
                return self.random.random() < 0.5
            case "null":
                return None
        raise NotImplementedError(f"no random value for {name}: {schema}")

    def _build_text(self):
        return f"a{''.join(self.random.choices(WORDS, k=3))}{self.random.getrandbits(32)}"

    def _choose_instant(self):
        offset = timedelta(milliseconds=self.random.randrange(10**11))
        return datetime(2025, 1, 1, tzinfo=UTC) + offset
