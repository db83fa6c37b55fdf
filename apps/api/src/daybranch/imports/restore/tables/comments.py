from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.comment import Comment
from daybranch.schemas.base import ShortName
from daybranch.schemas.comments import CommentPayload


class CommentRestore(TableRestore):
    schema = RowSchema(Comment, CommentPayload, author_name=ShortName)
    owner_field = "author_id"
