from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

import time_machine
from sqlalchemy.orm import Session

from dev.server.seed.images import load_image
from dev.server.seed.records import ListingRecord
from sprava.core.clock import MARKET_TIME_ZONE, get_current_time
from sprava.models.listing import Listing
from sprava.models.message import Message
from sprava.models.user import User
from sprava.services.uploads import create_upload


@dataclass
class SeedContext:
    """The clock of one seed run, and the entities that it has created, by record key."""

    session: Session
    started_at: datetime = field(default_factory=get_current_time)
    users: dict[str, User] = field(default_factory=dict)
    listings: dict[str, Listing] = field(default_factory=dict)
    last_messages: dict[str, Message] = field(default_factory=dict)
    _upload_file_names: dict[tuple[UUID, str], str] = field(default_factory=dict)

    def get_time(self, day_offset: float) -> datetime:
        return self.started_at + timedelta(days=day_offset)

    def get_date(self, day_offset: int) -> date:
        return self.started_at.astimezone(MARKET_TIME_ZONE).date() + timedelta(days=day_offset)

    def get_optional_date(self, day_offset: int | None) -> date | None:
        return None if day_offset is None else self.get_date(day_offset)

    def get_optional_listing_id(self, key: str | None) -> UUID | None:
        return None if key is None else self.listings[key].id

    @contextmanager
    def set_clock(self, day_offset: float) -> Iterator[None]:
        with time_machine.travel(self.get_time(day_offset).timestamp()):
            yield
            # Column defaults read the clock during the flush.
            self.session.flush()

    def upload_image(self, owner: User, name: str) -> str:
        """Upload the image `name` once per `owner`, and return its `Upload.file_name`."""
        key = (owner.id, name)
        if key not in self._upload_file_names:
            upload = create_upload(self.session, owner=owner, image=load_image(name))
            self._upload_file_names[key] = upload.file_name
        return self._upload_file_names[key]

    def upload_images(self, owner: User, names: Iterable[str]) -> list[str]:
        return [self.upload_image(owner, name) for name in names]

    def build_listing_values(self, record: ListingRecord) -> dict[str, Any]:
        return {
            "title": record.title,
            "description": record.description,
            "city": record.city,
            "photos": self.upload_images(self.users[record.owner], record.photos),
        }
