import re
from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import TypeAdapter, model_validator

from daybranch.files.uploads import Upload
from daybranch.schemas.base import ApiModel
from daybranch.schemas.files import MIME_TYPE_PATTERN, FileName

DEFAULT_MIME_TYPE = "application/octet-stream"

_file_name_adapter: TypeAdapter[str] = TypeAdapter(FileName)


class UploadForm(ApiModel):
    file: UploadFile
    name: FileName | None = None
    """Replaces the filename of the `file` part, which some uploaders percent-encode."""
    upload_id: UUID | None = None
    task_id: UUID | None = None

    @model_validator(mode="after")
    def validate_file_name(self) -> Self:
        self._get_file_name()
        return self

    def build_upload(self, file_id: UUID) -> Upload:
        return Upload(
            file_id=file_id,
            name=self._get_file_name(),
            mime_type=self._get_mime_type(),
            content=self.file.file,
            size_bytes=self.file.size or 0,
            upload_id=self.upload_id,
            task_id=self.task_id,
        )

    def _get_file_name(self) -> str:
        base_name = re.split(r"[/\\]", self.file.filename or "")[-1]
        return self.name or _file_name_adapter.validate_python(base_name)

    def _get_mime_type(self) -> str:
        """Returns a well-formed MIME type, because it becomes a download's `Content-Type`."""
        mime_type = (self.file.content_type or "").partition(";")[0].strip().lower()
        return mime_type if MIME_TYPE_PATTERN.fullmatch(mime_type) else DEFAULT_MIME_TYPE
