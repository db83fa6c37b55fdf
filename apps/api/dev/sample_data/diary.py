from daybranch.models.diary_entry import DiaryEntry, DiarySource
from daybranch.models.task import Task
from daybranch.models.user import User
from dev.sample_data.calendar import SampleCalendar

WASTED, NORMAL, PEAK = 1, 2, 3
PROPOSAL = "Draft the proposal"
ESTIMATE = {"source": DiarySource.AUTO_COMPLETE, "is_estimated": True}


def build_diary_entries(
    calendar: SampleCalendar, owner: User, tasks: dict[str, Task]
) -> list[DiaryEntry]:
    def build_entry(
        day_offset: int, start_time: str, end_time: str, task: str | None = None, **fields: object
    ) -> DiaryEntry:
        return DiaryEntry(
            owner_id=owner.id,
            task_id=tasks[task].id if task else None,
            start=calendar.get_instant(day_offset, start_time),
            end=calendar.get_instant(day_offset, end_time),
            **fields,
        )

    entries = [
        build_entry(-8, "10:00", "11:30", "Website relaunch", note="Kick-off", rating=PEAK),
        build_entry(-7, "09:00", "11:15", "Audit the old site", note="Page inventory"),
        build_entry(-6, "10:00", "13:00", "Audit the old site", source=DiarySource.AUTO_COMPLETE),
        build_entry(-5, "09:30", "11:00", "Hire a designer", note="Role outline", rating=NORMAL),
        build_entry(-5, "14:00", "15:10", note="Fighting the printer", rating=WASTED),
        build_entry(-4, "09:00", "12:15", "Client brief", note="Competitors", rating=PEAK),
        build_entry(-4, "16:00", "17:00", note="Weekly review", rating=NORMAL),
        build_entry(-3, "10:00", "12:30", "Tax return", note="Sort receipts", rating=NORMAL),
        build_entry(-2, "09:15", "11:45", "Site map", note="First sketch", rating=PEAK),
        build_entry(-2, "16:45", "17:30", "Get photos taken", source=DiarySource.AUTO_COMPLETE),
        build_entry(-1, "07:20", "11:00", "Client brief", **ESTIMATE),
        build_entry(-1, "14:00", "15:00", note="1:1 with Jonas", rating=NORMAL),
        build_entry(-1, "15:15", "16:55", PROPOSAL, note="Outline", rating=PEAK),
        build_entry(0, "07:00", "08:30", PROPOSAL, note="Read the client's notes", rating=PEAK),
        build_entry(0, "08:30", "09:30", "Weekly numbers", **ESTIMATE),
        build_entry(0, "09:10", "09:45", note="E-mail", rating=WASTED),
        build_entry(
            0,
            "10:55",
            "10:55",
            PROPOSAL,
            source=DiarySource.AUTO_PROGRESS,
            progress_from=40,
            progress_to=60,
        ),
    ]
    return [entry for entry in entries if entry.end <= calendar.now]
