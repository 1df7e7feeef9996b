import unicodedata

import pytest

from sprava.models.category import EquipmentCategory, WorkCategory
from sprava.models.order import OrderStatus
from sprava.tasks.search_words import delete_unused_search_words
from tests.factories.equipment import EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.orders import OrderFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.search import get_ids, search_ids


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Фотограф на весілля", "ВЕСІЛЛЯ"),
        ("Фотограф на весілля", "фотографа"),
        ("Фотограф на весілля", "весільний фотограф"),
        ("Фотограф на весілля", "фотограф для весілля"),
        ("Фотограф на весілля", "  «фотограф»,   весілля!"),
        ("Фотограф на весілля", "вес\N{LATIN SMALL LETTER I}лля ф\N{LATIN SMALL LETTER O}то"),
        ("Фото\N{COMBINING ACUTE ACCENT}граф", "фотограф"),
        ("Ремонт комп’ютерів", "комп'ютер"),
        ("Ремонт комп’ютерів", "компʼютер"),
        ("Ремонт комп’ютерів", "компютер"),
        ("Ремонт ґанку", "ганок"),
        ("Оренда проєктора", "проектор"),
        ("Їжа на замовлення", unicodedata.normalize("NFD", "їжа")),
        ("Camera batteries", "battery cameras"),
        ("Children’s parties", "children party"),
        ("Café interior", "cafe"),
        ("Зйомка на Sony A7", "sony a7"),
    ],
)
def test_query_matches_another_form_of_the_title(title, query):
    service = ServiceFactory(title=title)
    ServiceFactory(title="Прибирання квартир")

    assert search_ids("/services", query=query) == get_ids(service)


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Фотограф на весілля", "ф"),
        ("Фотограф на весілля", "фотогр"),
        ("Фотограф на весілля", "фотограф на"),
        ("Фотограф на весілля", "фотограф на ве"),
        ("Прибирання квартир", "прибирання к"),
        ("Прибирання квартир", "прибиран"),
        ("Намет", "на"),
        ("Wedding host", "weddi"),
    ],
)
def test_last_word_matches_as_a_prefix(title, query):
    service = ServiceFactory(title=title)
    ServiceFactory(title="Ремонт")

    assert search_ids("/services", query=query) == get_ids(service)


@pytest.mark.parametrize(
    "query",
    ["фотогрф", "фатограф", "фоттограф", "фотогарф", "фотогрфа", "фотогрф весілля", "weding"],
)
def test_one_letter_typo_is_corrected(query):
    service = ServiceFactory(title="Фотограф на весілля", description="Wedding")

    assert search_ids("/services", query=query) == get_ids(service)


@pytest.mark.parametrize("query", ["хореограф", "граф", "фтогрф", "фотограф ремонт"])
def test_different_word_does_not_match(query):
    ServiceFactory(title="Фотограф на весілля")

    assert search_ids("/services", query=query) == []


def test_known_word_is_not_corrected():
    cake_service = ServiceFactory(title="Торт")
    ServiceFactory(title="Корт")

    assert search_ids("/services", query="торт") == get_ids(cake_service)


def test_model_number_is_not_corrected():
    EquipmentFactory(title="Canon 2000d")

    assert search_ids("/equipment", query="200d") == []


@pytest.mark.parametrize("query", ["photo", "videos", "фото", "відео"])
def test_category_name_matches_in_both_languages(query):
    service = ServiceFactory(title="Зйомка свят", category=WorkCategory.PHOTO_VIDEO)
    ServiceFactory(title="Саксофоніст", category=WorkCategory.MUSIC)

    assert search_ids("/services", query=query) == get_ids(service)


@pytest.mark.parametrize("category", WorkCategory)
def test_service_of_each_category_is_indexed(category):
    service = ServiceFactory(title="Послуга", category=category)

    assert search_ids("/services", query="послуга") == get_ids(service)


@pytest.mark.parametrize("category", EquipmentCategory)
def test_equipment_of_each_category_is_indexed(category):
    equipment = EquipmentFactory(title="Комплект", category=category)

    assert search_ids("/equipment", query="комплект") == get_ids(equipment)


@pytest.mark.parametrize("query", ["фотограф львів", "фотограф у Львові", "lviv фотограф"])
def test_query_may_name_the_city(query):
    service = ServiceFactory(title="Фотограф", city="Львів")
    ServiceFactory(title="Фотограф", city="Київ")

    assert search_ids("/services", query=query) == get_ids(service)


@pytest.mark.parametrize("query", ["звукорежисера", "арсенал"])
def test_event_matches_by_role_and_venue(query):
    event = EventFactory(roles_wanted=["Звукорежисер"], venue="Мистецький арсенал")
    EventFactory()

    assert search_ids("/events", query=query) == get_ids(event)


@pytest.mark.parametrize(
    "query",
    ["%", "_", "\\", "a & !b", "'", '"', "📸", ":*", "^", "x') | ('y", "я" * 200, "ﷺ" * 200],
)
def test_special_characters_are_not_operators(query):
    ServiceFactory(title="Фотограф")

    assert search_ids("/services", query=query) == []


def test_special_characters_in_a_listing_are_indexed_as_text():
    service = ServiceFactory(title="Знижка 50% \\ 'a':1 & !b 📸", description="я" * 3000)

    assert search_ids("/services", query="50% & !b") == get_ids(service)


@pytest.mark.parametrize("query", ["я" * 201, "a\0b"])
def test_invalid_query_is_refused(query):
    response = create_client(UserFactory()).get("/services", query_string={"query": query})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("query", "expected_count"), [("сантехнік", 1), ("електрик", 0)])
def test_edit_replaces_the_indexed_text(query, expected_count):
    order = OrderFactory(title="Електрик")

    create_client(order.owner).patch(f"/orders/{order.id}", json={"title": "Сантехнік"})

    assert len(search_ids("/orders", query=query)) == expected_count


@pytest.mark.parametrize("hidden_title", ["Корт", "Кортеж"])
def test_word_of_a_draft_does_not_change_results(hidden_title):
    public_order = OrderFactory(title="Торт")
    OrderFactory(title=hidden_title, status=OrderStatus.DRAFT)

    assert search_ids("/orders", query="корт") == get_ids(public_order)


@pytest.mark.parametrize("hidden_title", ["Корт", "Кортеж"])
def test_word_of_a_private_order_does_not_change_results(hidden_title):
    public_order = OrderFactory(title="Торт")
    OrderFactory(title=hidden_title, target_performer=UserFactory())

    assert search_ids("/orders", query="корт") == get_ids(public_order)


def test_words_of_a_published_draft_become_corrections():
    order = OrderFactory(title="Саксофоніст", status=OrderStatus.DRAFT)

    create_client(order.owner).post(f"/orders/{order.id}/publish")

    assert search_ids("/orders", query="саксафоніст") == get_ids(order)


def test_typo_of_a_deleted_listing_is_corrected_after_the_cleanup():
    order = OrderFactory(title="Фотограф")
    misspelled_order = OrderFactory(title="Фотогрф")
    create_client(misspelled_order.owner).delete(f"/orders/{misspelled_order.id}")

    delete_unused_search_words()

    assert search_ids("/orders", query="фотогрф") == get_ids(order)
