"""The known cities, and the comparison of place names."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from sprava.core.i18n import Language
from sprava.core.text_analysis import split_words

_TABLE_PATH = Path(__file__).with_suffix(".csv")
_SETTLEMENT_PREFIXES = {"м", "місто", "г", "город", "с", "село", "селище", "смт"}


@dataclass(frozen=True)
class City:
    uk_name: str
    en_name: str
    other_spellings: tuple[str, ...]

    @property
    def spellings(self) -> tuple[str, ...]:
        return self.uk_name, self.en_name, *self.other_spellings


@cache
def load_cities() -> tuple[City, ...]:
    """Return the known cities in the order in which to suggest them."""
    with _TABLE_PATH.open(encoding="utf-8", newline="") as table:
        return tuple(
            City(uk_name, en_name, tuple(other_spellings))
            for uk_name, en_name, *other_spellings in csv.reader(table)
        )


def find_city(name: str) -> City | None:
    return _index_cities().get(_normalize_spelling(name))


def normalize_city_name(name: str) -> str:
    """Return the uk name of a known city, and any other `name` unchanged."""
    city = find_city(name)
    return city.uk_name if city else name


def localize_city(name: str, language: Language) -> str:
    """Return the stored city `name` in `language`."""
    city = find_city(name)
    return city.en_name if city and language is Language.EN else name


def build_city_key(name: str) -> str:
    """Return a string that is equal for all spellings of one place."""
    return _normalize_spelling(normalize_city_name(name))


@cache
def _index_cities() -> dict[str, City]:
    return {
        _normalize_spelling(spelling): city for city in load_cities() for spelling in city.spellings
    }


def _normalize_spelling(name: str) -> str:
    words = split_words(name)
    if len(words) > 1 and words[0] in _SETTLEMENT_PREFIXES:
        del words[0]
    return " ".join(words) or name
