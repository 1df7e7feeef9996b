"""The files under MEDIA_DIRECTORY."""

import os
from collections.abc import Iterable, Mapping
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
    except OSError:
        delete_files(directory, contents_by_name)
        raise


def delete_files(directory: MediaDirectory, file_names: Iterable[str]) -> None:
    for file_name in file_names:
        get_file_path(directory, file_name).unlink(missing_ok=True)


def _write_file(path: Path, content: bytes) -> None:
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file)
