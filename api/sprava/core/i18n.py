"""User-facing text. The key `orders.closed` is entry `closed` of `locales/*/orders.json`."""

import json
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_decimal

LOCALE_DIRECTORY = Path(__file__).parent.parent / "locales"

# An entry is a template, or one template per CLDR plural category.
Catalog = dict[str, str | dict[str, str]]


class Language(StrEnum):
    EN = "en"
    UK = "uk"


_DATE_FORMATS = {Language.EN: "long", Language.UK: "dd.MM.yyyy"}
_PRICE_TEMPLATES = {Language.EN: "₴{}", Language.UK: "{}\N{NO-BREAK SPACE}₴"}


@cache
def load_catalog(language: Language) -> Catalog:
    return {
        f"{path.stem}.{name}": entry
        for path in (LOCALE_DIRECTORY / language).glob("*.json")
        for name, entry in json.loads(path.read_bytes()).items()
    }


def translate_text(key: str, language: Language, /, **parameters: object) -> str:
    """Render the entry `key`. `count` selects the plural form; dates and prices are localized."""
    entry = load_catalog(language)[key]
    if isinstance(entry, dict):
        entry = entry[Locale(language).plural_form(Decimal(str(parameters["count"])))]
    return entry.format_map(
        {name: _format_parameter(value, language) for name, value in parameters.items()}
    )


def format_price(price: Decimal, language: Language) -> str:
    number_format = "#,##0" if price == price.to_integral_value() else "#,##0.00"
    return _PRICE_TEMPLATES[language].format(format_decimal(price, number_format, language))


def _format_parameter(value: object, language: Language) -> object:
    if isinstance(value, Decimal):
        return format_price(value, language)
    if isinstance(value, date):
        return format_date(value, _DATE_FORMATS[language], language)
    return value
