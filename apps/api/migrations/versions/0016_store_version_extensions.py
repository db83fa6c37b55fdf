"""Store the extension of each file version"""

import re
from mimetypes import MimeTypes

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

EXTENSION_PATTERN = re.compile(r"(?<=.)\.(?=\d*[a-z])[a-z\d]{1,7}\Z", re.IGNORECASE | re.ASCII)
EXTENSIONS_BY_MIME_TYPE = MimeTypes().types_map_inv[True] | {
    "application/octet-stream": [],
    "application/vnd.oasis.opendocument.presentation": [".odp"],
    "application/vnd.oasis.opendocument.spreadsheet": [".ods"],
    "application/vnd.oasis.opendocument.text": [".odt"],
    "application/vnd.openxmlformats-officedocument.presentationml.presentation": [".pptx"],
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": [".xlsx"],
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": [".docx"],
}

SELECT_VERSIONS = """
    SELECT file_versions.id, name, mime_type,
        min(mime_type) OVER same_file <> max(mime_type) OVER same_file AS has_mixed_types
    FROM file_versions JOIN files ON files.id = file_id
    WINDOW same_file AS (PARTITION BY file_id)
"""

APPLY_CURRENT_EXTENSIONS = """
    UPDATE files
    SET name = left(regexp_replace(name, :pattern, '', 'i'), 255 - length(extension)) || extension
    FROM file_versions
    WHERE file_id = files.id AND version = current_version AND extension IS NOT NULL
"""

# Moves each row to the end of its viewers' sync indexes, so that devices pull it again.
REPUBLISH_ROWS = """
    WITH start_times AS (
        SELECT user_id, greatest(max(changed_at), now()) AS start FROM sync_index GROUP BY user_id
    ), entries AS (
        SELECT user_id, table_name, row_id, row_number() OVER (PARTITION BY user_id) AS position
        FROM sync_index WHERE table_name IN ('files', 'fileVersions')
    )
    UPDATE sync_index SET changed_at = start + position * interval '1 microsecond'
    FROM entries JOIN start_times USING (user_id)
    WHERE sync_index.table_name = entries.table_name
        AND sync_index.row_id = entries.row_id AND sync_index.user_id = entries.user_id
"""


def upgrade() -> None:
    op.add_column("file_versions", sa.Column("extension", sa.Text))
    connection = op.get_bind()
    if versions := connection.execute(sa.text(SELECT_VERSIONS)).mappings().all():
        connection.execute(
            sa.text("UPDATE file_versions SET extension = :extension WHERE id = :id"),
            [{"id": row["id"], "extension": _derive_extension(row)} for row in versions],
        )
        connection.execute(
            sa.text(APPLY_CURRENT_EXTENSIONS), {"pattern": EXTENSION_PATTERN.pattern}
        )
        op.execute(REPUBLISH_ROWS)
        # A table with pending foreign key checks cannot be altered by a later revision.
        op.execute("SET CONSTRAINTS ALL IMMEDIATE")


def _derive_extension(version: sa.RowMapping) -> str | None:
    """Returns the extension of `name`, unless the file has several types and it fits another."""
    match = EXTENSION_PATTERN.search(version["name"])
    name_extension = match.group() if match else ""
    type_extensions = EXTENSIONS_BY_MIME_TYPE.get(version["mime_type"], [])
    is_mismatch = bool(type_extensions) and name_extension.lower() not in type_extensions
    if version["has_mixed_types"] and is_mismatch:
        return type_extensions[0]
    return name_extension or None


def downgrade() -> None:
    op.drop_column("file_versions", "extension")
