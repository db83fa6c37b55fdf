from pathlib import Path

import asyncpg

from dev.databases import create_temporary_database, migrate_database

ROWS_AT_0004 = (Path(__file__).parents[1] / "support" / "rows_at_0004.sql").read_text()
WORD_MIME_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
INSERT_FILE = """
    WITH file AS (
        INSERT INTO files (
            id, owner_id, name, current_version, created_at, updated_at, field_timestamps
        )
        SELECT gen_random_uuid(), id, $1, cardinality($2::text[]), now(), now(), '{}' FROM users
        RETURNING id
    )
    INSERT INTO file_versions (
        id, file_id, version, storage_path, size_bytes, mime_type, uploaded_at
    )
    SELECT gen_random_uuid(), file.id, version, gen_random_uuid(), 1, mime_type, now()
    FROM file, unnest($2::text[]) WITH ORDINALITY AS versions (mime_type, version)
"""
SELECT_EXTENSIONS = """
    SELECT name, array_agg(extension ORDER BY version)
    FROM files JOIN file_versions ON file_id = files.id GROUP BY name
"""


async def test_derives_each_extension_from_the_name_or_the_mime_type():
    async with create_temporary_database(revision="0004") as database_url:
        connection = await asyncpg.connect(database_url)
        await connection.execute(ROWS_AT_0004)
        await connection.execute(INSERT_FILE, "Offer.docx", [WORD_MIME_TYPE, "application/pdf"])
        await connection.execute(INSERT_FILE, "Hours.csv", ["application/vnd.ms-excel"])

        await migrate_database(database_url)

        extensions_by_name = dict(await connection.fetch(SELECT_EXTENSIONS))
        await connection.close()
    assert extensions_by_name == {"Offer.pdf": [".docx", ".pdf"], "Hours.csv": [".csv"]}
