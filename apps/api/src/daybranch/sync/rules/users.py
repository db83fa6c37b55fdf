from pydantic import TypeAdapter
from sqlalchemy import select

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.diary.timer import TIMER_FIELDS, Run, Timer
from daybranch.models.task import Task
from daybranch.models.team_member import MemberStatus, TeamMember
from daybranch.models.user import User
from daybranch.schemas.users import UserPayload
from daybranch.sync.rules.base import TableRules


class UserRules(TableRules[User]):
    model = User
    payload_adapter = TypeAdapter(UserPayload)

    async def validate_edit(self, edit: Edit[User]) -> None:
        if edit.get_value("workday_end_minute") <= edit.get_value("workday_start_minute"):
            raise InvalidFieldError("workday_end_minute")
        if _is_timer_action(edit) and edit.payload["timer_started_at"]:
            # Runs are ordered by their starts, not by `updated_at`.
            edit.fields |= {name: edit.payload.get(name) for name in TIMER_FIELDS}
        # The entry of the run counts under its task even if that is deleted or inaccessible.
        await self.check_reference(edit, "timer_task_id", Task)

    async def apply_edit(self, edit: Edit[User]) -> None:
        if edit.is_changing("display_name"):
            memberships = select(TeamMember).filter_by(
                user_id=edit.row.id, status=MemberStatus.ACTIVE
            )
            for member in await self.session.scalars(memberships):
                member.display_name = edit.fields["display_name"]
        if _is_timer_action(edit):
            await self._merge_timer(edit)
        await super().apply_edit(edit)

    async def _merge_timer(self, edit: Edit[User]) -> None:
        """Logs the runs that `edit` ends, and drops its timer fields if another run is current."""
        timer = Timer(self.write, self.rows)
        started_at = edit.payload["timer_started_at"]
        if started_at is not None:
            task_id = edit.payload.get("timer_task_id")
            run = Run(started_at, task_id, edit.payload.get("timer_source_entry_id"))
            is_current = await timer.start_run(run, edit.updated_at)
        elif edit.row.timer_stop_logged_at == edit.updated_at:
            # The entry named the stopped run and has ended it.
            is_current = False
        else:
            await timer.end_run_at(edit.updated_at)
            is_current = "timer_started_at" in edit.fields
        edit.row.timer_stop_logged_at = None
        if not is_current:
            for name in TIMER_FIELDS:
                edit.fields.pop(name, None)


def _is_timer_action(edit: Edit[User]) -> bool:
    """A recovered timer ends no run: the entries of the earlier runs are recovered with it."""
    return "timer_started_at" in edit.payload and not edit.is_recovery
