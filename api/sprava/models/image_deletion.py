from sqlalchemy.orm import Mapped

from sprava.integrations.media_storage import MediaDirectory
from sprava.models.base import Entity


class ImageDeletion(Entity):
    """An image whose deletion is committed, but whose files may still exist."""

    __tablename__ = "image_deletions"

    directory: Mapped[MediaDirectory]
    file_name: Mapped[str]
