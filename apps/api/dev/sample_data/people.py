from typing import NamedTuple
from uuid import uuid4

from daybranch.models.contact import Contact
from daybranch.models.team import Team
from daybranch.models.team_member import MemberStatus, TeamMember, TeamRole
from daybranch.models.user import Tier, User
from dev.sample_data.calendar import SampleCalendar

SAMPLE_PASSWORD = "daybranch-dev"
NAMES_BY_EMAIL = {
    "ana@example.com": "Ana Novak",
    "jonas@example.com": "Jonas Berg",
    "lina@example.com": "Lina Okafor",
}
CONTACTS = [
    ("Marta Klein", "Klein & Partner", "Prefers calls before noon."),
    ("Amir Haddad", "Haddad Photography", "Shoots on Wednesdays and Fridays."),
    ("Beatriz Soto", "Soto Tax Advice", "Needs the receipts by the 20th."),
    ("Camille Durand", None, "Lives in Lyon, near Croix-Rousse."),
    ("Chen Wei", "Northwind Hosting", ""),
    ("David Rosen", "Kreuzberg Print", "Three days for business cards."),
    ("Elena Petrova", "Dental Practice Mitte", ""),
    ("Felix Wagner", None, "Has our spare key."),
    ("Ingrid Dahl", "Fjord Outdoor", "Met at the autumn design fair."),
    ("Mateo Ruiz", "Klein & Partner", "Signs off the invoices."),
    ("Priya Nair", None, "Freelance designer. Strong portfolio."),
    ("Tiago Oliveira", "Café Aurora", ""),
]


class SampleUsers(NamedTuple):
    ana: User
    jonas: User
    lina: User


def build_users(calendar: SampleCalendar, password_hash: str) -> SampleUsers:
    ana, jonas, lina = (
        User(
            id=uuid4(),
            email=email,
            email_confirmed=True,
            password_hash=password_hash,
            display_name=name,
            time_zone=calendar.time_zone,
            locale="en-GB",
        )
        for email, name in NAMES_BY_EMAIL.items()
    )
    ana.currency = "EUR"
    jonas.tier = Tier.PREMIUM
    jonas.premium_until = calendar.get_instant(21, "12:00")
    return SampleUsers(ana, jonas, lina)


def build_contacts(owner: User) -> dict[str, Contact]:
    """Returns the contacts by name."""
    contacts = {
        name: Contact(
            id=uuid4(),
            owner_id=owner.id,
            name=name,
            organization=organization,
            notes=notes,
            phones=[f"+49 30 5550 {142 + index * 13}"],
            emails=[f"{name.split()[0].lower()}@example.com"],
        )
        for index, (name, organization, notes) in enumerate(CONTACTS)
    }
    contacts["Marta Klein"].hourly_rate = 90_00
    contacts["Marta Klein"].monthly_budget_minutes = 20 * 60
    return contacts


def build_team_members(
    calendar: SampleCalendar, users: SampleUsers, team: Team
) -> list[TeamMember]:
    active_members = [
        TeamMember(
            team_id=team.id,
            user_id=user.id,
            role=TeamRole.OWNER if user.id == team.owner_id else TeamRole.MEMBER,
            status=MemberStatus.ACTIVE,
            invited_email=user.email,
            display_name=user.display_name,
            invited_at=calendar.get_instant(day_offset, "09:00"),
            joined_at=calendar.get_instant(day_offset, "11:00"),
        )
        for user, day_offset in [(users.ana, -60), (users.jonas, -45), (users.lina, -5)]
    ]
    invitee = TeamMember(
        team_id=team.id,
        invited_email="sam@example.com",
        invited_at=calendar.get_instant(-1, "15:10"),
    )
    return [*active_members, invitee]
