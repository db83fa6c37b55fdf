import pytest
from sqlalchemy import event
from sqlalchemy.orm import Session

from tests.support.changes import build_create, create_id

TIME_RANGE = {"start": "2027-01-12T09:00:00.000Z", "end": "2027-01-12T10:00:00.000Z"}


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(execute_state):
        statements.append(execute_state.statement)

    event.listen(Session, "do_orm_execute", record_statement)
    yield statements
    event.remove(Session, "do_orm_execute", record_statement)


@pytest.mark.parametrize(
    ("table", "reference_field", "fields"),
    [
        ("tasks", "parentId", {"title": "Subtask"}),
        ("events", "taskId", {"title": "Block", **TIME_RANGE}),
        ("diaryEntries", "taskId", TIME_RANGE),
        ("comments", "taskId", {"body": "Comment"}),
    ],
)
async def test_push_does_not_query_each_referenced_task(
    create_account, executed_statements, table, reference_field, fields
):
    account = await create_account(tier="premium")
    task_ids = [create_id() for _ in range(50)]
    await account.apply(*(build_create("tasks", task_id) for task_id in task_ids))
    changes = [
        build_create(table, create_id(), **fields, **{reference_field: task_id})
        for task_id in task_ids
    ]
    executed_statements.clear()

    await account.apply(*changes)

    assert 0 < len(executed_statements) < len(task_ids)
