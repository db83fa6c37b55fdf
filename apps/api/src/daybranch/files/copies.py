from uuid import UUID, uuid4

from sqlalchemy import select

from daybranch.changes.write_context import WriteContext
from daybranch.models.file import File
from daybranch.models.file_version import FileVersion


async def copy_file(write: WriteContext, file: File, owner_id: UUID) -> UUID:
    """Gives `owner_id` a copy of `file` with all its versions, even past their storage quota."""
    copy = File(id=uuid4(), owner_id=owner_id, name=file.name, current_version=file.current_version)
    write.add_row(copy)
    versions = await write.session.execute(select(FileVersion.__table__).filter_by(file_id=file.id))
    write.session.add_all(
        FileVersion(**version._asdict() | {"id": uuid4(), "file_id": copy.id})
        for version in versions
    )
    return copy.id
