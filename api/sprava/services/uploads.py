from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.errors import InvalidFieldError
from sprava.models.upload import Upload
from sprava.models.user import User


def require_own_uploads(
    session: Session, *, owner: User, file_names: list[str], field: str
) -> None:
    """Raise InvalidFieldError on `<field>.<index>` for a file that `owner` did not upload."""
    if not file_names:
        return
    own_file_names = set(
        session.scalars(
            select(Upload.file_name).where(
                Upload.owner_id == owner.id, Upload.file_name.in_(file_names)
            )
        )
    )
    for index, file_name in enumerate(file_names):
        if file_name not in own_file_names:
            raise InvalidFieldError(f"{field}.{index}", "validation.upload_missing")
