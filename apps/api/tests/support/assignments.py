"""The ways in which the assignment of `task_id` by `owner` to `assignee` can end."""

from tests.support.auth import PASSWORD


async def take_task_back(owner, _assignee, task_id):
    await owner.update("tasks", task_id, assigneeId=None)


async def decline_task(_owner, assignee, task_id):
    await assignee.update("tasks", task_id, status="declined")


async def leave_team(_owner, assignee, _task_id):
    [team_id] = await assignee.pull_rows("teams")
    (await assignee.client.post(f"/teams/{team_id}/leave")).raise_for_status()


async def delete_assignee_account(_owner, assignee, _task_id):
    response = await assignee.client.post("/account/delete", json={"currentPassword": PASSWORD})
    response.raise_for_status()


ASSIGNMENT_ENDINGS = [take_task_back, decline_task, leave_team, delete_assignee_account]
