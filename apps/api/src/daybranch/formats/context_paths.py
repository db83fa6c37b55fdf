from collections.abc import Callable, Iterable
from uuid import UUID

from daybranch.formats.conventions import format_context_path
from daybranch.schemas.contexts import ContextRead

MAX_PATH_NAME_COUNT = 50
"""Every row repeats its path, so without a limit an export would grow quadratically with depth."""

ContextPaths = dict[UUID | None, str]


def build_context_paths(
    context_ids: Iterable[UUID | None], find_context: Callable[[UUID | None], ContextRead | None]
) -> ContextPaths:
    """Returns the path of each context, such as `Work / Main`. A long one omits its first names."""
    paths: ContextPaths = {}
    for context_id in set(context_ids):
        names: list[str] = []
        context = find_context(context_id)
        while context and len(names) < MAX_PATH_NAME_COUNT:
            names.append(context.name)
            context = find_context(context.parent_id)
        paths[context_id] = format_context_path(names[::-1])
    return paths
