from uuid import UUID

from daybranch.schemas.base import ApiModel, ShortName
from daybranch.schemas.users import EmailAddress


class TeamNameRequest(ApiModel):
    name: ShortName


class InvitationRequest(ApiModel):
    email: EmailAddress


class OwnershipTransferRequest(ApiModel):
    member_id: UUID
