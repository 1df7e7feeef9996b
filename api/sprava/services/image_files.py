"""Stores and deletes images. An image is the file NAME.jpg and its thumbnails."""

import logging
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import timedelta
from functools import partial
from uuid import uuid4

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.database import run_after_commit
from sprava.core.errors import ApiError, ErrorCode
from sprava.integrations import media_storage
from sprava.integrations.media_storage import MediaDirectory
from sprava.models.image_deletion import ImageDeletion
from sprava.models.message import Message
from sprava.models.report import Report
from sprava.models.upload import Upload
from sprava.services.image_conversion import THUMBNAIL_FORMATS, ProcessedImage

logger = logging.getLogger(__name__)

IMAGE_SUFFIX = ".jpg"
# Longer than any transaction that stores an image.
PENDING_IMAGE_LIFETIME = timedelta(hours=1)


def store_image(session: Session, directory: MediaDirectory, image: ProcessedImage) -> str:
    """Return the generated file name, or raise SERVICE_UNAVAILABLE and store nothing."""
    return _write_image(
        session, directory, {IMAGE_SUFFIX: image.content, **image.thumbnails_by_suffix}
    )


def copy_to_private_directory(
    session: Session, source_directory: MediaDirectory, file_name: str
) -> str:
    """Copy an image without its thumbnails, and return the file name of the copy."""
    content = media_storage.get_file_path(source_directory, file_name).read_bytes()
    return _write_image(session, MediaDirectory.PRIVATE, {IMAGE_SUFFIX: content})


def delete_images(session: Session, directory: MediaDirectory, file_names: Iterable[str]) -> None:
    """Delete the files once `session` commits; `complete_image_deletions` covers a crash."""
    for file_name in file_names:
        session.add(ImageDeletion(directory=directory, file_name=file_name))
        run_after_commit(session, partial(_delete_image, directory, file_name))


def complete_image_deletions(session: Session) -> None:
    statement = delete(ImageDeletion).returning(ImageDeletion.directory, ImageDeletion.file_name)
    for directory, file_name in session.execute(statement):
        _delete_image(directory, file_name)


def delete_orphaned_images(session: Session) -> None:
    """Delete the images whose transaction was rolled back or ended by a crash."""
    cutoff_time = get_current_time() - PENDING_IMAGE_LIFETIME
    for file_name in media_storage.list_pending_markers(created_before=cutoff_time):
        # A crash just after the commit also leaves the marker.
        if not _is_image_referenced(session, file_name):
            _delete_image(MediaDirectory.PUBLIC, file_name)
            _delete_image(MediaDirectory.PRIVATE, file_name)
        _delete_pending_marker(file_name)


def _is_image_referenced(session: Session, file_name: str) -> bool:
    is_referenced = or_(
        exists().where(Upload.file_name == file_name),
        exists().where(Message.photo == file_name),
        exists().where(Report.snapshot_photos.contains([file_name])),
    )
    return bool(session.scalar(select(is_referenced)))


def _write_image(
    session: Session, directory: MediaDirectory, contents_by_suffix: Mapping[str, bytes]
) -> str:
    stem = uuid4().hex
    contents_by_name = {stem + suffix: content for suffix, content in contents_by_suffix.items()}
    file_name = stem + IMAGE_SUFFIX
    try:
        media_storage.create_pending_marker(file_name)
        media_storage.write_files(directory, contents_by_name)
    except OSError as error:
        logger.exception("Writing to MEDIA_DIRECTORY failed")
        with suppress(OSError):
            _delete_pending_marker(file_name)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "media.storage_unavailable") from error
    run_after_commit(session, partial(_delete_pending_marker, file_name))
    return file_name


def _delete_pending_marker(file_name: str) -> None:
    media_storage.delete_files(MediaDirectory.PENDING, [file_name])


def _delete_image(directory: MediaDirectory, file_name: str) -> None:
    stem = file_name.removesuffix(IMAGE_SUFFIX)
    thumbnail_names = [stem + thumbnail_format.suffix for thumbnail_format in THUMBNAIL_FORMATS]
    media_storage.delete_files(directory, [file_name, *thumbnail_names])
