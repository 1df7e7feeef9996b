from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, func, select, union_all
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import InvalidFieldError
from sprava.integrations.media_storage import MediaDirectory
from sprava.models.listing import Listing
from sprava.models.upload import Upload
from sprava.models.user import User
from sprava.services.image_conversion import ProcessedImage
from sprava.services.image_files import delete_images, store_image

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=30)
DELETION_BATCH_SIZE = 5000


def create_upload(session: Session, *, owner: User, image: ProcessedImage) -> Upload:
    upload = Upload(owner_id=owner.id, file_name=store_image(session, MediaDirectory.PUBLIC, image))
    session.add(upload)
    return upload


def require_own_upload(session: Session, *, owner: User, file_name: str | None, field: str) -> None:
    """Raise InvalidFieldError on `field` unless `file_name` is None or an upload of `owner`."""
    if file_name is not None and not _lock_own_uploads(session, owner, [file_name]):
        raise InvalidFieldError(field, "validation.upload_missing")


def require_own_uploads(
    session: Session, *, owner: User, file_names: list[str], field: str
) -> None:
    """Raise InvalidFieldError on `<field>.<index>` for a file that `owner` did not upload."""
    if not file_names:
        return
    own_file_names = _lock_own_uploads(session, owner, file_names)
    for index, file_name in enumerate(file_names):
        if file_name not in own_file_names:
            raise InvalidFieldError(f"{field}.{index}", "validation.upload_missing")


def delete_uploads(session: Session, condition: ColumnElement[bool]) -> int:
    """Delete the rows that match `condition`, and their files after commit. Return the count."""
    file_names = session.scalars(delete(Upload).where(condition).returning(Upload.file_name)).all()
    delete_images(session, MediaDirectory.PUBLIC, file_names)
    return len(file_names)


def delete_expired_uploads(session: Session) -> int:
    """Delete one batch of old uploads that nothing references, and return its size."""
    is_unreferenced = _build_unreferenced_filter()
    is_expired = Upload.created_at <= get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    upload_ids = session.scalars(
        select(Upload.id)
        .where(is_expired, is_unreferenced)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    # Check again: only a statement after the lock sees a reference committed just before it.
    return delete_uploads(session, and_(Upload.id.in_(upload_ids), is_unreferenced))


def _lock_own_uploads(session: Session, owner: User, file_names: list[str]) -> set[str]:
    """Return the `file_names` that `owner` uploaded, locked against `delete_expired_uploads`."""
    statement = select(Upload.file_name).where(
        Upload.owner_id == owner.id, Upload.file_name.in_(file_names)
    )
    return set(session.scalars(statement.with_for_update(read=True, key_share=True)))


def _build_unreferenced_filter() -> ColumnElement[bool]:
    """Report snapshots need no entry here, because they hold their own copies of the files."""
    references = union_all(
        select(func.unnest(Listing.photos).label("file_name")),
        select(func.unnest(User.portfolio)),
        select(User.avatar),
    ).subquery()
    return ~exists().where(references.c.file_name == Upload.file_name)
