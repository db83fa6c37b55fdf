from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from daybranch.imports.sort_orders import SORT_ORDER_GAP
from daybranch.models.base import Fields
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.task import ContactRole, RepeatFrom, Task, TaskStatus
from dev.sample_data.calendar import SampleCalendar
from dev.sample_data.people import SampleUsers


@dataclass(frozen=True)
class TaskBuilder:
    calendar: SampleCalendar
    users: SampleUsers
    contexts: dict[str, Context]
    contacts: dict[str, Contact]
    tasks_by_title: dict[str, Task] = field(default_factory=dict)

    def build_tasks(self) -> dict[str, Task]:
        """Returns the tasks by title. They are Ana's unless they name another owner."""
        self._add_website_tasks()
        self._add_studio_tasks()
        self._add_home_tasks()
        self._add_teammate_tasks()
        return self.tasks_by_title

    def _add_website_tasks(self) -> None:
        project = self._add_task("Website relaunch", context="Clients", priority=2, due=17)
        proposal = self._add_task(
            "Draft the proposal",
            project,
            due=3,
            priority=1,
            percent_done=60,
            notes="Scope, timeline and two price options.",
            **self._get_block_fields(0, "10:30", "12:00"),
            **self._get_contact_fields("Marta Klein", ContactRole.FOR_THEM),
        )
        self._add_task(
            "Collect requirements",
            proposal,
            assignee_id=self.users.lina.id,
            is_completed_by_assignee=True,
            **self._get_completion_fields(-1, "17:30"),
        )
        self._add_task(
            "Estimate the budget",
            proposal,
            assignee_id=self.users.jonas.id,
            status=TaskStatus.ACCEPTED,
            percent_done=40,
        )
        self._add_task("Review the contract", project, due=0, priority=2, estimated_minutes=45)
        self._add_task(
            "Client brief",
            project,
            **self._get_block_fields(-1, "09:00", "11:00"),
            **self._get_completion_fields(-1, "11:00"),
            **self._get_contact_fields("Marta Klein", ContactRole.FOR_THEM),
        )
        self._add_task("Site map", project, due=1, **self._get_block_fields(1, "09:00", "12:00"))
        self._add_task(
            "Check the hosting quote",
            project,
            due=1,
            assignee_id=self.users.jonas.id,
            status=TaskStatus.ASSIGNED,
            estimated_minutes=90,
        )
        self._add_task(
            "Logo concepts",
            project,
            assignee_id=self.users.jonas.id,
            estimated_minutes=480,
            is_completed_by_assignee=True,
            **self._get_completion_fields(-1, "10:55"),
        )

    def _add_studio_tasks(self) -> None:
        for_marta = self._get_contact_fields("Marta Klein", ContactRole.FOR_THEM)
        previous_month = self.calendar.get_date(0).replace(day=1) - timedelta(days=1)
        self._add_task(
            f"Send the {previous_month:%B} invoice",
            due=-1,
            priority=1,
            estimated_minutes=15,
            recurrence_rule="FREQ=MONTHLY",
            time_zone=self.calendar.time_zone,
            **for_marta,
        )
        hiring = self._add_task("Hire a designer", context="Team", priority=3, due=24)
        self._add_task(
            "Write the job ad",
            hiring,
            due=self.calendar.overbooked_day_offset,
            estimated_minutes=180,
        )
        self._add_task("Shortlist portfolios", hiring, due=13)
        self._add_task("Hold the interviews", hiring, due=20)
        self._add_task("Call the printer", due=0, priority=3, estimated_minutes=15, **for_marta)
        self._add_task(
            "Send the logo files",
            context="Clients",
            due=8,
            **self._get_contact_fields("Marta Klein", ContactRole.BY_THEM),
        )
        self._add_task(
            "Proofread the brochure",
            context="Clients",
            due=7,
            assignee_id=self.users.lina.id,
            status=TaskStatus.DECLINED,
            declined_at=self.calendar.get_instant(-3, "13:20"),
        )
        self._add_task(
            "Tax return", context="Work", due=2, **self._get_block_fields(2, "14:00", "16:00")
        )
        self._add_task(
            "Weekly numbers",
            context="Work",
            **self._get_block_fields(0, "08:30", "09:30"),
            **self._get_completion_fields(0, "09:30"),
        )
        self._add_task(
            "Audit the old site",
            context="Clients",
            **self._get_block_fields(-6, "10:00", "13:00"),
            **self._get_completion_fields(-6, "13:00"),
            **for_marta,
        )

    def _add_home_tasks(self) -> None:
        self._add_task("Book the train to Lyon", context="Home", estimated_minutes=30)
        passport = self._add_task("Renew passport")
        self._add_task("Get photos taken", passport, **self._get_completion_fields(-2, "17:30"))
        self._add_task("Fill in the form", passport, due=9)
        self._add_task("Book an appointment", passport, due=11)
        self._add_task(
            "Water the plants",
            recurrence_rule="FREQ=WEEKLY",
            repeat_from=RepeatFrom.COMPLETION,
            time_zone=self.calendar.time_zone,
        )
        cards = self._add_task("Order business cards", context="Errands")
        self._add_task("Compare paper samples", cards, **self._get_completion_fields(-4, "12:30"))
        groceries = self._add_task("Groceries", context="Errands")
        for title in ("Milk", "Bread", "Apples", "Coffee"):
            self._add_task(title, groceries)
        self._add_task("Olive oil", groceries, **self._get_completion_fields(-1, "18:15"))
        self._add_task(
            "Pay the rent", context="Home", due=0, **self._get_completion_fields(0, "06:50")
        )
        self._add_task("Learn Italian", context="Home", is_someday=True)
        self._add_task("Compare phone plans", deleted_at=self.calendar.get_instant(-3, "19:00"))

    def _add_teammate_tasks(self) -> None:
        ana, jonas, lina = self.users.ana, self.users.jonas, self.users.lina
        shoot = self._add_task("Plan the photo shoot", owner_id=lina.id, due=8, priority=2)
        self._add_task("Scout two locations", shoot, owner_id=lina.id, due=0)
        self._add_task(
            "Approve the photo budget",
            shoot,
            due=2,
            owner_id=lina.id,
            assignee_id=ana.id,
            status=TaskStatus.ASSIGNED,
        )
        self._add_task("Renew the domain", owner_id=jonas.id, due=0, priority=1)
        self._add_task(
            "Set up the staging server",
            owner_id=jonas.id,
            **self._get_block_fields(0, "13:00", "15:00"),
        )

    def _add_task(
        self,
        title: str,
        parent: Task | None = None,
        *,
        context: str | None = None,
        due: int | None = None,
        **fields: object,
    ) -> Task:
        """Adds a task. `context` is a name and `due` a day offset."""
        defaults = {"owner_id": self.users.ana.id, "context_id": parent and parent.context_id}
        task = Task(
            id=uuid4(),
            title=title,
            parent_id=parent and parent.id,
            due_date=None if due is None else self.calendar.get_date(due),
            sort_order=len(self.tasks_by_title) * SORT_ORDER_GAP,
            created_at=self.calendar.get_instant(-8, "09:00"),
            **defaults | fields,
        )
        if context is not None:
            task.context_id = self.contexts[context].id
        self.tasks_by_title[title] = task
        return task

    def _get_block_fields(self, day_offset: int, start_time: str, end_time: str) -> Fields:
        return {
            "scheduled_start": self.calendar.get_instant(day_offset, start_time),
            "scheduled_end": self.calendar.get_instant(day_offset, end_time),
        }

    def _get_completion_fields(self, day_offset: int, wall_time: str) -> Fields:
        return {
            "status": TaskStatus.DONE,
            "percent_done": 100,
            "completed_at": self.calendar.get_past_instant(day_offset, wall_time),
        }

    def _get_contact_fields(self, name: str, role: ContactRole) -> Fields:
        return {"contact_id": self.contacts[name].id, "contact_role": role}
