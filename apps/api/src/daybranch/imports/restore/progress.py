from dataclasses import dataclass

from daybranch.models.unsynced.restore import RestoreStatus


@dataclass
class Progress:
    """The fields are columns of `Restore`."""

    status: RestoreStatus = RestoreStatus.READING
    completed_count: int = 0
    total_count: int = 0

    def start_step(self, status: RestoreStatus, total_count: int = 0) -> None:
        self.status, self.completed_count, self.total_count = status, 0, total_count
