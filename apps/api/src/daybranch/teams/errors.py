from http import HTTPStatus
from uuid import UUID

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class AlreadyTeamMemberError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ALREADY_TEAM_MEMBER

    def __init__(self, team_id: UUID) -> None:
        super().__init__(f"the address belongs to an active member of team {team_id}")


class TeamMemberLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TEAM_MEMBER_LIMIT

    def __init__(self, team_id: UUID, limit: int) -> None:
        super().__init__(f"team {team_id} has reached the limit of {limit} members and invitations")


class OwnerCannotLeaveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.OWNER_CANNOT_LEAVE

    def __init__(self, team_id: UUID) -> None:
        super().__init__(f"the owner must transfer or delete team {team_id} instead of leaving it")
