from functools import cache
from pathlib import Path

from pydantic import DirectoryPath
from pydantic_settings import BaseSettings, SettingsConfigDict

from sprava.services.image_conversion import ProcessedImage, process_image

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"


class SeedSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    seed_photo_directory: DirectoryPath | None = None


@cache
def load_image(name: str) -> ProcessedImage:
    with _find_image_path(name).open("rb") as stream:
        return process_image(stream)


def _find_image_path(name: str) -> Path:
    """Prefer a file in SEED_PHOTO_DIRECTORY whose stem is `name` to the bundled picture."""
    picture_path = PICTURE_DIRECTORY / f"{name}.webp"
    photo_directory = SeedSettings().seed_photo_directory
    if photo_directory is None:
        return picture_path
    return next(photo_directory.glob(f"{name}.*"), picture_path)
