from daybranch.models.comment import Comment
from daybranch.models.message import Message, MessageKind
from daybranch.models.task import Task
from daybranch.models.team import Team
from daybranch.models.user import User
from dev.sample_data.calendar import SampleCalendar
from dev.sample_data.people import SampleUsers


def build_messages(
    calendar: SampleCalendar, users: SampleUsers, team: Team, tasks: dict[str, Task]
) -> list[Message]:
    """Returns the messages between the teammates. Those of today are unread."""
    ids_by_subject = {team.name: team.id} | {title: task.id for title, task in tasks.items()}

    def build_message(
        day_offset: int,
        wall_time: str,
        actor: User,
        recipient: User,
        subject: str,
        kind: MessageKind = MessageKind.COMMENT,
        text: str = "",
    ) -> Message:
        return Message(
            recipient_id=recipient.id,
            kind=kind,
            ref_id=ids_by_subject[subject],
            actor_id=actor.id,
            actor_name=actor.display_name,
            subject=subject,
            text=text,
            read=day_offset < 0,
            created_at=calendar.get_past_instant(day_offset, wall_time),
        )

    ana, jonas, lina = users.ana, users.jonas, users.lina
    budget, brochure = "Estimate the budget", "Proofread the brochure"
    return [
        build_message(-5, "11:00", lina, ana, team.name, MessageKind.MEMBER_JOINED),
        build_message(-5, "11:00", lina, jonas, team.name, MessageKind.MEMBER_JOINED),
        build_message(-4, "10:05", ana, lina, "Collect requirements", MessageKind.TASK_ASSIGNED),
        build_message(-3, "13:20", lina, ana, brochure, text="Away until Monday"),
        build_message(-3, "13:21", lina, ana, brochure, MessageKind.TASK_DECLINED),
        build_message(-1, "08:55", ana, jonas, budget, MessageKind.TASK_ASSIGNED),
        build_message(-1, "08:57", ana, jonas, budget, text="Please include a year of hosting."),
        build_message(-1, "09:12", jonas, ana, budget, MessageKind.TASK_ACCEPTED),
        build_message(-1, "10:55", jonas, ana, "Logo concepts", MessageKind.TASK_DONE),
        build_message(-1, "17:30", lina, ana, "Collect requirements", MessageKind.TASK_DONE),
        build_message(0, "10:40", ana, jonas, "Check the hosting quote", MessageKind.TASK_ASSIGNED),
        build_message(
            0, "10:52", jonas, ana, budget, text="Hosting quote is in. Numbers by three."
        ),
        build_message(0, "11:05", lina, ana, "Approve the photo budget", MessageKind.TASK_ASSIGNED),
    ]


def build_comments(messages: list[Message]) -> list[Comment]:
    """Returns the comments that `messages` report."""
    return [
        Comment(
            task_id=message.ref_id,
            author_id=message.actor_id,
            author_name=message.actor_name,
            body=message.text,
            created_at=message.created_at,
            updated_at=message.created_at,
        )
        for message in messages
        if message.kind == MessageKind.COMMENT
    ]
