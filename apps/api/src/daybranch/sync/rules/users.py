from pydantic import TypeAdapter
from sqlalchemy import select

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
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
        await self.resolve_reference(edit, "timer_task_id", Task, must_own=False)

    async def apply_edit(self, edit: Edit[User]) -> None:
        if edit.is_changing("display_name"):
            memberships = select(TeamMember).filter_by(
                user_id=edit.row.id, status=MemberStatus.ACTIVE
            )
            for member in await self.session.scalars(memberships):
                member.display_name = edit.fields["display_name"]
        await super().apply_edit(edit)
