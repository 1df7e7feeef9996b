import pytest

from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error


@pytest.mark.parametrize(
    ("content_type", "body", "expected_error"),
    [
        ("application/json", "{", (400, "malformed_request")),
        ("application/json", "[" * 5000, (400, "malformed_request")),
        ("application/json", " " * 200_000, (413, "payload_too_large")),
        ("text/plain", "{}", (415, "unsupported_media_type")),
        ("application/json", "[]", (422, "invalid_input")),
    ],
    ids=["truncated", "deeply nested", "oversized", "not JSON", "not an object"],
)
def test_unreadable_body_is_refused(content_type, body, expected_error):
    response = create_client(UserFactory()).post("/orders", data=body, content_type=content_type)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(("field", "value"), [("bio", "a\0b"), ("skills", ["a\0b"])])
def test_nul_character_is_rejected(field, value):
    response = create_client(UserFactory()).patch("/me", json={field: value})

    assert list(response.json["fields"]) == [field]


def test_field_error_uses_request_language():
    response = create_client(UserFactory()).patch(
        "/me", json={"displayName": "M"}, headers={"Accept-Language": "uk"}
    )

    assert response.json["fields"] == {"displayName": "Введіть щонайменше 2 символи."}


@pytest.mark.parametrize("cursor", ["???", "W10=", "курсор"])
def test_invalid_cursor_is_rejected(cursor):
    response = create_client(UserFactory()).get("/me/orders", query_string={"cursor": cursor})

    assert list(response.json["fields"]) == ["cursor"]


def test_unknown_path_answers_json_error():
    assert get_error(create_client().get("/unknown")) == (404, "not_found")
