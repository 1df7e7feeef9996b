import pytest

from sprava.core.cities import find_city, load_cities, localize_city, normalize_city_name
from sprava.core.i18n import Language
from tests.factories.users import UserFactory
from tests.support.api_client import create_client


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("м. Київ", "Київ"),
        ("м.Київ", "Київ"),
        ("місто київ", "Київ"),
        ("kyiv", "Київ"),
        ("Kiev", "Київ"),
        ("Киев", "Київ"),
        ("Льв\N{LATIN SMALL LETTER I}в", "Львів"),
        ("івано франківськ", "Івано-Франківськ"),
        ("Кам'янець – Подільський", "Кам’янець-Подільський"),
        ("ONLINE", "Онлайн"),
    ],
)
def test_spelling_of_a_known_city_becomes_its_uk_name(name, expected_name):
    assert normalize_city_name(name) == expected_name


@pytest.mark.parametrize("name", ["с. Криворівня", "Warszawa", "Київська область", "??"])
def test_unknown_city_is_kept_as_typed(name):
    assert normalize_city_name(name) == name


@pytest.mark.parametrize(
    ("name", "language", "expected_name"),
    [("Київ", Language.EN, "Kyiv"), ("Київ", Language.UK, "Київ"), ("Яси", Language.EN, "Яси")],
)
def test_known_city_is_shown_in_the_language(name, language, expected_name):
    assert localize_city(name, language) == expected_name


def test_no_spelling_belongs_to_two_cities():
    assert all(find_city(name) is city for city in load_cities() for name in city.spellings)


def test_profile_stores_the_uk_name():
    response = create_client(UserFactory()).patch("/me", json={"city": " odessa "})

    assert response.json["city"] == "Одеса"


def test_cities_are_listed_before_onboarding():
    response = create_client(UserFactory(display_name="", city="")).get("/cities")

    assert len(response.json["items"]) == len(load_cities())


def test_listed_city_has_every_spelling():
    response = create_client(UserFactory()).get("/cities")

    expected_city = {"ukName": "Одеса", "enName": "Odesa", "otherSpellings": ["Odessa", "Одесса"]}
    assert expected_city in response.json["items"]
