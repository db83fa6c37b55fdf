from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.event import Event
from daybranch.models.user import User
from dev.sample_data.calendar import SampleCalendar


def build_events(
    calendar: SampleCalendar,
    owner: User,
    contexts: dict[str, Context],
    contacts: dict[str, Contact],
) -> list[Event]:
    def build_event(
        title: str, context: str, day_offset: int, start_time: str, end_time: str, **fields: object
    ) -> Event:
        return Event(
            owner_id=owner.id,
            title=title,
            context_id=contexts[context].id,
            start=calendar.get_instant(day_offset, start_time),
            end=calendar.get_instant(day_offset, end_time),
            time_zone=calendar.time_zone,
            **fields,
        )

    marta_id = contacts["Marta Klein"].id
    return [
        build_event("Kick-off", "Team", -8, "10:00", "11:30", contact_id=marta_id),
        build_event("Review", "Work", -4, "16:00", "17:00", recurrence_rule="FREQ=WEEKLY"),
        build_event("1:1", "Team", -1, "14:00", "15:00", notes="With Jonas: plans for spring."),
        build_event("Team stand-up", "Team", 0, "09:45", "10:30"),
        build_event(
            "Dentist",
            "Home",
            0,
            "14:00",
            "15:00",
            contact_id=contacts["Elena Petrova"].id,
            location="Torstraße 12",
            reminder_minutes_before=30,
        ),
        build_event("Lunch", "Friends", 1, "13:00", "14:00", location="Café Aurora"),
        build_event("Team stand-up", "Team", 2, "09:45", "10:30"),
        build_event("Pitch", "Clients", 3, "11:00", "12:30", contact_id=marta_id),
        build_event("Swim", "Home", 4, "10:00", "12:00"),
        build_event(
            "Workshop",
            "Clients",
            calendar.overbooked_day_offset,
            "09:00",
            "16:30",
            contact_id=marta_id,
        ),
        build_event("Photos", "Clients", 8, "13:00", "17:00"),
        build_event("Demo", "Team", 14, "15:00", "16:00"),
        build_event("Launch", "Clients", 17, "09:00", "10:00", contact_id=marta_id),
        Event(
            owner_id=owner.id,
            title="Lyon",
            context_id=contexts["Home"].id,
            contact_id=contacts["Camille Durand"].id,
            all_day=True,
            start=calendar.get_utc_midnight(4),
            end=calendar.get_utc_midnight(6),
        ),
    ]
