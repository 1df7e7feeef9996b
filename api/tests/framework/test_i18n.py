from decimal import Decimal

import pytest

from sprava.core.i18n import Language, format_price, load_catalog, translate_text


def test_catalogs_have_same_keys():
    assert load_catalog(Language.UK).keys() == load_catalog(Language.EN).keys()


@pytest.mark.parametrize(
    ("count", "expected_noun"), [(1, "хвилину"), (3, "хвилини"), (11, "хвилин"), (21, "хвилину")]
)
def test_count_selects_ukrainian_plural_form(count, expected_noun):
    message = translate_text("errors.rate_limited", Language.UK, count=count)

    assert message.endswith(f"{count} {expected_noun}.")


@pytest.mark.parametrize(
    ("price", "language", "expected_text"),
    [("1500.00", Language.EN, "₴1,500"), ("1250.5", Language.UK, "1\xa0250,50\xa0₴")],
)
def test_format_price_follows_language(price, language, expected_text):
    assert format_price(Decimal(price), language) == expected_text
