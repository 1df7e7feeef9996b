"""The files under MEDIA_DIRECTORY."""

import os
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from functools import partial
from pathlib import Path

from werkzeug.utils import secure_filename

from sprava.core.settings import get_settings
from sprava.core.threads import run_in_thread


class MediaDirectory(StrEnum):
    # Served to anyone who has a file's URL.
    PUBLIC = "public"
    # Served only by routes that authorize the reader.
    PRIVATE = "private"
    # An empty marker file for each image whose transaction has not committed.
    PENDING = "pending"


def get_directory_path(directory: MediaDirectory) -> Path:
    return get_settings().media_directory.absolute() / directory


def get_file_path(directory: MediaDirectory, file_name: str) -> Path:
    return get_directory_path(directory) / secure_filename(file_name)


def write_files(directory: MediaDirectory, contents_by_name: Mapping[str, bytes]) -> None:
    """Write all of the files durably, or raise OSError and leave none of them."""
    get_directory_path(directory).mkdir(parents=True, exist_ok=True)
    try:
        for file_name, content in contents_by_name.items():
            run_in_thread(partial(_write_file, get_file_path(directory, file_name), content))
        run_in_thread(partial(_sync_directory, get_directory_path(directory)))
    except OSError:
        delete_files(directory, contents_by_name)
        raise


def delete_files(directory: MediaDirectory, file_names: Iterable[str]) -> None:
    for file_name in file_names:
        get_file_path(directory, file_name).unlink(missing_ok=True)


def create_pending_marker(file_name: str) -> None:
    get_directory_path(MediaDirectory.PENDING).mkdir(parents=True, exist_ok=True)
    get_file_path(MediaDirectory.PENDING, file_name).touch()


def list_pending_markers(*, created_before: datetime) -> list[str]:
    file_names = []
    for path in get_directory_path(MediaDirectory.PENDING).glob("*"):
        # A concurrent commit deletes its marker.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < created_before.timestamp():
                file_names.append(path.name)
    return file_names


def _sync_directory(path: Path) -> None:
    """Make the names of new files durable, which `fsync` on the files does not guarantee."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _write_file(path: Path, content: bytes) -> None:
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file)
