import mimetypes
from datetime import datetime
from io import BytesIO
from uuid import UUID, uuid4

from daybranch.files.uploads import Upload
from daybranch.models.task import Task
from dev.sample_data.calendar import SampleCalendar
from dev.sample_data.file_contents import build_pdf, build_striped_png

BUDGET_CSV = b"Item,Hours,Rate\nDesign,64,90\nDevelopment,120,95\nPhotography,12,110\n"
KICK_OFF_NOTES = b"Launch before the spring fair.\nMarta approves all texts.\nKeep the logo.\n"
PALETTE = ["245c43", "7cc99c", "f1ede4", "d98e32", "2b59ad"]


def build_uploads(
    calendar: SampleCalendar, tasks: dict[str, Task]
) -> list[tuple[Upload, datetime]]:
    """Returns each upload with its time. Uploads with the same name are versions of one file."""
    file_ids_by_name: dict[str, UUID] = {}

    def build_upload(
        day_offset: int, wall_time: str, name: str, content: bytes, task: str | None = None
    ) -> tuple[Upload, datetime]:
        upload = Upload(
            file_id=file_ids_by_name.setdefault(name, uuid4()),
            name=name,
            mime_type=mimetypes.guess_type(name)[0] or "text/plain",
            content=BytesIO(content),
            size_bytes=len(content),
            task_id=tasks[task].id if task else None,
        )
        return upload, calendar.get_past_instant(day_offset, wall_time)

    return [
        build_upload(-8, "11:40", "Kick-off notes.txt", KICK_OFF_NOTES),
        build_upload(-5, "15:20", "Proposal.pdf", build_pdf("Draft 1", 0.8), "Draft the proposal"),
        build_upload(
            -4, "09:35", "Contract.pdf", build_pdf("Contract", 2.4), "Review the contract"
        ),
        build_upload(-3, "10:15", "Brochure.pdf", build_pdf("Brochure", 12.6)),
        build_upload(-2, "14:50", "Colour palette.png", build_striped_png(PALETTE)),
        build_upload(-1, "08:56", "Budget.csv", BUDGET_CSV, "Estimate the budget"),
        build_upload(-1, "16:05", "Proposal.pdf", build_pdf("Draft 2", 1.1)),
        build_upload(0, "10:48", "Proposal.pdf", build_pdf("Website relaunch", 1.2)),
    ]
