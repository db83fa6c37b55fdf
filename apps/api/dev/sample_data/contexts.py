from uuid import uuid4

from daybranch.imports.sort_orders import SORT_ORDER_GAP
from daybranch.models.context import Context, ContextColor
from daybranch.models.user import User

CONTEXTS = [
    ("Work", None, ContextColor.GREEN),
    ("Clients", "Work", ContextColor.BLUE),
    ("Team", "Work", ContextColor.VIOLET),
    ("Home", None, ContextColor.TEAL),
    ("Errands", "Home", ContextColor.AMBER),
    ("Friends", None, ContextColor.ROSE),
]


def build_contexts(owner: User) -> dict[str, Context]:
    """Returns the contexts by name."""
    contexts: dict[str, Context] = {}
    for index, (name, parent_name, color) in enumerate(CONTEXTS):
        contexts[name] = Context(
            id=uuid4(),
            owner_id=owner.id,
            parent_id=contexts[parent_name].id if parent_name else None,
            name=name,
            color=color,
            sort_order=index * SORT_ORDER_GAP,
        )
    contexts["Clients"].hourly_rate = 90_00
    contexts["Clients"].monthly_budget_minutes = 40 * 60
    return contexts
