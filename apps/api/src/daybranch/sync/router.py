from fastapi import APIRouter

from daybranch.schemas import Instant
from daybranch.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_rows(since: Instant | None = None) -> PullResponse:
    raise NotImplementedError


@router.post("/sync")
async def push_changes(body: PushRequest) -> PushResponse:
    raise NotImplementedError
