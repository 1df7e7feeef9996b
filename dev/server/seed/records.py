"""Reads the TOML files in `data/`, where each table is a record and its name is the record's key.

A field that ends in `_day` is an offset in days from the moment of seeding, negative in the past.
A field that refers to a user or a listing holds its key.
"""

import tomllib
from pathlib import Path
from typing import Self

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"
DEFAULT_CITY = "Київ"


class Record(BaseModel):
    model_config = ConfigDict(extra="forbid")

    @classmethod
    def load_file(cls, file_name: str) -> dict[str, Self]:
        tables = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
        return {key: cls.model_validate(table) for key, table in tables.items()}


class ListingRecord(Record):
    owner: str
    created_day: float
    title: str
    description: str = ""
    city: str = DEFAULT_CITY
    photos: tuple[str, ...] = ()
