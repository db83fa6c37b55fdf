from collections.abc import Iterable
from uuid import UUID

from daybranch.formats.conventions import format_context_path
from daybranch.schemas.contexts import ContextRead

ContextPaths = dict[UUID | None, str]


def build_context_paths(contexts: Iterable[ContextRead]) -> ContextPaths:
    """Returns the path of each context, such as `Work / Main`, by id."""
    contexts_by_id: dict[UUID | None, ContextRead] = {context.id: context for context in contexts}
    paths: ContextPaths = {}
    for context_id in contexts_by_id:
        names = []
        context = contexts_by_id.get(context_id)
        while context:
            names.append(context.name)
            context = contexts_by_id.get(context.parent_id)
        paths[context_id] = format_context_path(names[::-1])
    return paths
