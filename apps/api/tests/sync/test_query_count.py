import pytest
from sqlalchemy import Engine, event

from tests.support.changes import build_create, create_id
from tests.support.files import create_file

CHANGE_COUNT = 50


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize(
    ("table", "field", "target_table"),
    [
        ("tasks", "parentId", "tasks"),
        ("contexts", "parentId", "contexts"),
        ("events", "taskId", "tasks"),
        ("diaryEntries", "taskId", "tasks"),
        ("comments", "taskId", "tasks"),
        ("fileLinks", "taskId", "tasks"),
    ],
)
async def test_push_does_not_query_each_referenced_row(
    create_account, executed_statements, table, field, target_table
):
    account = await create_account(tier="premium")
    target_ids = [create_id() for _ in range(CHANGE_COUNT)]
    await account.apply(*(build_create(target_table, target_id) for target_id in target_ids))
    fields = {"fileId": await create_file(account)} if table == "fileLinks" else {}
    changes = [build_create(table, **fields, **{field: target_id}) for target_id in target_ids]
    executed_statements.clear()

    await account.apply(*changes)

    assert 0 < len(executed_statements) < CHANGE_COUNT
