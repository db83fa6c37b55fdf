from enum import StrEnum, auto
from typing import Literal

from daybranch.models.user import Tier
from daybranch.schemas.base import ApiModel, Instant


class TrialEligibility(StrEnum):
    ELIGIBLE = auto()
    EMAIL_NOT_CONFIRMED = auto()
    TRIAL_ALREADY_USED = auto()
    ALREADY_PREMIUM = auto()


class TierLimits(ApiModel):
    open_task_limit: int | None
    """Null means unlimited."""
    storage_limit_bytes: int
    max_file_bytes: int
    row_limit: int
    text_limit_bytes: int


class Plan(TierLimits):
    tier: Tier
    trial_ends_at: Instant | None
    premium_until: Instant | None
    """Null on the premium tier means that it does not expire."""
    open_task_count: int
    storage_used_bytes: int
    row_count: int
    text_used_bytes: int
    free_limits: TierLimits
    premium_limits: TierLimits
    trial_eligibility: TrialEligibility
    is_self_service_upgrade_enabled: bool


class PurchaseRequest(ApiModel):
    tier: Literal[Tier.PREMIUM]
